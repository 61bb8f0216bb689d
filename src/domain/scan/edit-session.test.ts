import { buildItem, ROW_CONTEXT } from '@domain/household/__fixtures__/row-builders';
import { addRecognition, addRows, createScanSession, createUserRow, editRow } from './edit-session';
import { scanSessionSchema } from './scan-session';
import { toIncomingItem, wasSessionApplied } from './submit-session';

const EMPTY_SESSION = createScanSession('session', 'fridge', 0);
const BOX = { x: 0.1, y: 0.1, width: 0.2, height: 0.2 };
const UNSURE = { confidence: 0.3, kept: false };

function addDetection(session, overrides = {}, location = 'fridge') {
  const detection = {
    name: 'egg',
    quantity: 2,
    unit: 'pcs',
    confidence: 0.9,
    kept: true,
    boxes: [BOX],
    alternatives: [],
    isFromLabel: false,
    ...overrides,
  };
  const recognition = { detections: [detection], unnamedObjects: [] };
  return addRecognition(
    session,
    { photoId: ROW_CONTEXT.createId(), location, recognition },
    ROW_CONTEXT.createId,
  );
}

it('joins the same food from two photos into one row', () => {
  const { rows } = addDetection(addDetection(EMPTY_SESSION), { quantity: 3 });
  expect(rows).toMatchObject([{ quantity: 5, regions: [{ box: BOX }, { box: BOX }] }]);
});

it("does not let an unchecked guess raise a checked row's count", () => {
  expect(addDetection(addDetection(EMPTY_SESSION), UNSURE).rows).toMatchObject([{ quantity: 2, kept: true }]);
});

it('keeps the location of a photo taken elsewhere', () => {
  const session = addDetection(addDetection(EMPTY_SESSION), { name: 'rice' }, 'pantry');
  expect(session.rows.map((row) => toIncomingItem(session, row).location)).toEqual(['fridge', 'pantry']);
});

it('checks an unsure row when the user types the same food', () => {
  const typedRow = createUserRow('typed', { name: 'eggs', quantity: 6, unit: 'pcs' }, []);
  const { rows } = addRows(addDetection(EMPTY_SESSION, UNSURE), [typedRow]);
  expect(rows).toMatchObject([{ quantity: 6, kept: true, regions: [{ box: BOX }] }]);
});

it('checks a renamed row and offers its previous name', () => {
  const session = addDetection(EMPTY_SESSION, { ...UNSURE, name: 'cucumber', alternatives: ['zucchini'] });
  const { rows } = editRow(session, session.rows[0].id, { name: 'zucchini' });
  expect(rows).toMatchObject([{ name: 'zucchini', kept: true, alternatives: ['cucumber'] }]);
});

it('marks typed food as manual and food named in the photo as from the photo', () => {
  const food = { name: 'ham', quantity: null, unit: null };
  const rows = [
    createUserRow('typed', food, []),
    createUserRow('tapped', food, [{ photoId: 'photo', box: BOX }]),
  ];
  expect(rows.map((row) => toIncomingItem(EMPTY_SESSION, row).source)).toEqual(['manual', 'photo']);
});

it('reads a stored session back unchanged', () => {
  const session = addDetection(EMPTY_SESSION);
  expect(scanSessionSchema.parse(JSON.parse(JSON.stringify(session)))).toEqual(session);
});

it.each([
  [6, true],
  [2, false],
])('with 6 eggs submitted and %d stored, wasSessionApplied is %s', (quantity, expected) => {
  const eggs = buildItem('egg', { quantity: 6 });
  expect(wasSessionApplied({ ...EMPTY_SESSION, submittedItems: [eggs] }, [{ ...eggs, quantity }])).toBe(
    expected,
  );
});
