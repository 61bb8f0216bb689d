import { applyChanges, buildItem, buildRows } from './__fixtures__/row-builders';
import { deleteRow, putRow } from './row-change';
import { createUndoChanges } from './undo-changes';

const [egg, milk, rice] = ['egg', 'milk', 'rice'].map((name) => buildItem(name, { quantity: 1 }));
const before = buildRows({ inventory: [egg, milk] });
const changes = [
  putRow('inventory', { ...egg, quantity: 5 }),
  deleteRow('inventory', milk.id),
  putRow('inventory', rice),
];
const after = applyChanges(before, changes);

it('reverts updates, deletions and creations', () => {
  expect(applyChanges(after, createUndoChanges(changes, { before, after, current: after }))).toEqual(before);
});

it('keeps a row that was edited after the action', () => {
  const editedRice = { ...rice, quantity: 9 };
  const current = applyChanges(after, [putRow('inventory', editedRice)]);
  const undoneRows = applyChanges(current, createUndoChanges(changes, { before, after, current }));
  expect(undoneRows.inventory).toEqual([egg, editedRice, milk]);
});
