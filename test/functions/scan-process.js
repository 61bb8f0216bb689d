// Runs scanPhoto from the bundle at argv[2] for each request in the JSON array on standard input.
const { json } = require('node:stream/consumers');
const { scanPhoto } = require(process.argv[2]);

async function runRequests() {
  for (const request of await json(process.stdin)) {
    try {
      console.log(`status: ${(await scanPhoto.run(request)).status}`);
    } catch (error) {
      console.error(error);
    }
  }
}

runRequests();
