import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { resolveModelsDirectory } from '../../tools/models/models-directory';
import { adminFirestore } from '../support/admin';
import { createTestUser } from '../support/test-user';
import { SAMPLE_PHOTO } from './scan-support';

const BUNDLE_PATH = path.resolve(__dirname, '../../functions/lib/index.js');
const TRUNCATED_PHOTO = SAMPLE_PHOTO.subarray(0, 5000);

let user;
let workingDirectory;
let output;

// A separate process exposes everything that the function and its native libraries print or write.
beforeAll(async () => {
  user = await createTestUser();
  workingDirectory = mkdtempSync(path.join(tmpdir(), 'rummage-scan-'));
  const requests = [SAMPLE_PHOTO, TRUNCATED_PHOTO].map((jpeg) => ({
    auth: { uid: user.uid },
    data: { image: jpeg.toString('base64'), location: 'fridge', scanId: 'scan-1' },
  }));
  const { stdout, stderr } = spawnSync(
    process.execPath,
    [path.join(__dirname, 'scan-process.js'), BUNDLE_PATH],
    {
      cwd: workingDirectory,
      env: {
        ...process.env,
        HOME: workingDirectory,
        TMPDIR: workingDirectory,
        RUMMAGE_MODELS_DIR: resolveModelsDirectory(),
      },
      input: JSON.stringify(requests),
      encoding: 'utf8',
      timeout: 55_000,
    },
  );
  output = stdout + stderr;
});

afterAll(() => rmSync(workingDirectory, { recursive: true }));

describe('after one accepted and one refused photo', () => {
  it('both requests have run', () => {
    expect(output).toMatch(/status: ok[^]*truncated or corrupt/);
  });

  it.each([
    ['base64 or hexadecimal data', /[A-Za-z\d+/]{100}/],
    ['raw bytes', /\uFFFD/],
    ['inspected buffer', /<Buffer|Uint8Array|(\d+,\s*){20}/],
    ['text read from the photo', /yogurt/i],
  ])('the log contains no %s', (_, pattern) => {
    expect(output).not.toMatch(pattern);
  });

  it('the working, home and temporary directories are empty', () => {
    expect(readdirSync(workingDirectory, { recursive: true })).toEqual([]);
  });

  it('Firestore holds only the counter and a digest', async () => {
    const collections = await adminFirestore.doc(`users/${user.uid}`).listCollections();
    const snapshots = await Promise.all(collections.map((collection) => collection.get()));
    expect(snapshots.flatMap(({ docs }) => docs.map((document) => document.data()))).toEqual([
      { count: 1, resetsAt: expect.anything(), fingerprints: [expect.stringMatching(/^[\da-f]{64}$/)] },
    ]);
  });
});
