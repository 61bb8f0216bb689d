import { once } from 'node:events';
import { createServer } from 'node:net';
import { assertPortsFree } from './prerequisites';

const HOST = '127.0.0.1';
const ANY_FREE_PORT = 0;

describe('assertPortsFree', () => {
  const server = createServer();
  beforeAll(() => once(server.listen(ANY_FREE_PORT, HOST), 'listening'));
  afterAll(() => once(server.close(), 'close'));

  it('accepts a free port', async () => {
    await expect(assertPortsFree(HOST, { auth: ANY_FREE_PORT })).resolves.toBeUndefined();
  });

  it('names the port in use and its service', async () => {
    const { port } = server.address();
    await expect(assertPortsFree(HOST, { auth: ANY_FREE_PORT, firestore: port })).rejects.toThrow(
      `Port ${port} (firestore) is in use.`,
    );
  });
});
