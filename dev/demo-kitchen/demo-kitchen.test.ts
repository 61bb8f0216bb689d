import { parseRow } from '@domain/household/parse-row';
import { createDemoKitchen } from './demo-kitchen';

describe('createDemoKitchen', () => {
  it.each(Object.entries(createDemoKitchen(Date.UTC(2027, 0, 6, 12))))(
    'creates valid %s rows',
    (collectionName, rows) => {
      expect(rows.map((row) => parseRow(collectionName, row))).toEqual(rows);
    },
  );
});
