import { SAMPLE_ROWS } from '../__fixtures__/sample-rows';
import { ServerCopy } from './server-copy';

function buildVersion(quantity, updatedAt, syncedAt) {
  const row = { ...SAMPLE_ROWS.inventory, quantity };
  return { collection: 'inventory', id: row.id, row, deleted: false, updatedAt, syncedAt };
}

it.each([
  ['takes a later edit that was requested earlier but committed later', buildVersion(2, 101, 499), 2],
  ['takes the later read of two edits with the same updatedAt', buildVersion(2, 100, 499), 2],
  ['ignores an earlier edit, whatever its syncedAt', buildVersion(2, 99, 501), 1],
])('%s', (_title, incoming, expectedQuantity) => {
  const serverCopy = new ServerCopy();
  serverCopy.mergeRow(buildVersion(1, 100, 500));
  expect(serverCopy.mergeRow(incoming).row.quantity).toBe(expectedQuantity);
});
