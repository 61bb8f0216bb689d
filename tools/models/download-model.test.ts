import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { downloadModel } from './download-model';
import { stageModels } from './stage-models';

const CONTENT = Buffer.alloc(1_200_000, 'weights');
const FILE_NAME = 'model.bin';

let directory;
let server;
let handleRequest;
let source;
let options;

async function hasExpectedContent(modelDirectory) {
  return CONTENT.equals(await readFile(path.join(modelDirectory, FILE_NAME)));
}

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'rummage-models-'));
  handleRequest = jest.fn((_, response) => response.end(CONTENT));
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const sha256 = createHash('sha256').update(CONTENT).digest('hex');
  source = { fileName: FILE_NAME, url: `http://127.0.0.1:${server.address().port}/`, sha256 };
  options = { idleTimeoutMs: 30_000, log: jest.fn() };
});

afterEach(async () => {
  server.closeAllConnections();
  server.close();
  await rm(directory, { recursive: true });
});

describe('downloadModel', () => {
  it('stores the downloaded file', async () => {
    await downloadModel(source, directory, options);
    expect(await hasExpectedContent(directory)).toBe(true);
  });

  it('reports progress', async () => {
    await downloadModel(source, directory, options);
    expect(options.log).toHaveBeenCalledWith(expect.stringMatching(/model\.bin: 1\.\d MB/));
  });

  it('downloads a file only once', async () => {
    await downloadModel(source, directory, options);
    await downloadModel(source, directory, options);
    expect(handleRequest).toHaveBeenCalledTimes(1);
  });

  it('replaces a corrupt file', async () => {
    await writeFile(path.join(directory, FILE_NAME), 'corrupt');
    await downloadModel(source, directory, options);
    expect(await hasExpectedContent(directory)).toBe(true);
  });

  it('stores nothing when the checksum differs', async () => {
    handleRequest.mockImplementation((_, response) => response.end('other content'));
    await expect(downloadModel(source, directory, options)).rejects.toThrow('SHA-256');
    expect(await readdir(directory)).toEqual([]);
  });

  it('names an HTTP error status', async () => {
    handleRequest.mockImplementation((_, response) => response.writeHead(404).end());
    await expect(downloadModel(source, directory, options)).rejects.toThrow('HTTP status 404');
  });

  it('times out when the server sends nothing', async () => {
    handleRequest.mockImplementation(() => {});
    await expect(downloadModel(source, directory, { ...options, idleTimeoutMs: 50 })).rejects.toThrow(
      'no data for 50 ms',
    );
  });
});

describe('stageModels', () => {
  it('copies a verified model to the output directory', async () => {
    const outputDirectory = path.join(directory, 'output');
    await writeFile(path.join(directory, FILE_NAME), CONTENT);
    await stageModels([source], directory, outputDirectory);
    expect(await hasExpectedContent(outputDirectory)).toBe(true);
  });

  it('throws when a model is missing', async () => {
    await expect(stageModels([source], directory, directory)).rejects.toThrow('model.bin is missing');
  });
});
