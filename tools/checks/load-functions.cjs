// check-functions-package.ts runs this in a copy of the functions directory outside the workspace.
const assert = require('node:assert/strict');
const { readdirSync } = require('node:fs');
const { createRequire } = require('node:module');
const path = require('node:path');

const CALLABLE_NAMES = ['deleteAccount', 'scanPhoto', 'suggestMeals'];
const IMAGE_SIZE = 256;

const requireFromPackage = createRequire(path.resolve('package.json'));

/** A finder loads its native libraries and models with its first task. */
async function runFinder(workerFileName) {
  const { Piscina } = requireFromPackage('piscina');
  const pool = new Piscina({
    filename: path.resolve('lib', workerFileName),
    name: 'runFinder',
    maxThreads: 1,
    workerData: { modelsDirectory: path.resolve('models') },
  });
  const image = { width: IMAGE_SIZE, height: IMAGE_SIZE, data: new Uint8Array(IMAGE_SIZE * IMAGE_SIZE * 3) };
  await pool.run({ image, deadline: Infinity });
  console.log(`${workerFileName} ran with its models.`);
}

async function loadFunctions() {
  assert.deepEqual(Object.keys(requireFromPackage('./')).sort(), CALLABLE_NAMES);
  console.log(`Loaded ${CALLABLE_NAMES.join(', ')}.`);

  // sharp must be loaded by the main thread before any worker thread.
  requireFromPackage('sharp');
  const workerFileNames = readdirSync('lib').filter((fileName) => fileName.endsWith('-finder.worker.js'));
  assert.notEqual(workerFileNames.length, 0, 'lib contains no finder worker.');
  for (const workerFileName of workerFileNames) await runFinder(workerFileName);
}

void loadFunctions();
