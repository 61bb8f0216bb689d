import type { CollectionName, RowTypes } from './collections';

export type PutChange<Name extends CollectionName = CollectionName> = {
  [Key in Name]: { type: 'put'; collection: Key; row: RowTypes[Key] };
}[Name];

export interface DeleteChange {
  type: 'delete';
  collection: CollectionName;
  id: string;
}

/** Domain rules describe an edit as a list of changes. The repository applies the list atomically. */
export type RowChange = PutChange | DeleteChange;

export function putRow<Name extends CollectionName>(collection: Name, row: RowTypes[Name]): PutChange<Name> {
  return { type: 'put', collection, row };
}

export function getChangedRowId(change: RowChange): string {
  return change.type === 'put' ? change.row.id : change.id;
}

export function deleteRow(collection: CollectionName, id: string): DeleteChange {
  return { type: 'delete', collection, id };
}
