import { roundQuantity } from '@domain/amount/amount';
import { normalizeName } from '@domain/food/normalize-name';
import type { StorageLocation } from '@domain/inventory/location';
import type { TypedFood } from '@domain/inventory/typed-food';
import { LIMITS } from '@domain/validation/limits';
import type { Recognition } from './photo-scanner';
import type { Region, ReviewRow, ScanSession } from './scan-session';

export function createScanSession(id: string, location: StorageLocation, createdAt: number): ScanSession {
  return {
    id,
    location,
    rows: [],
    unnamedRegions: [],
    isRecount: false,
    isEdited: false,
    submittedItems: null,
    createdAt,
  };
}

function canCombineRows(a: ReviewRow, b: ReviewRow): boolean {
  if (a.location !== b.location || normalizeName(a.name) !== normalizeName(b.name)) return false;
  if (a.quantity === null || b.quantity === null || a.kept !== b.kept) return true;
  return (a.unit ?? 'pcs') === (b.unit ?? 'pcs') && a.quantity + b.quantity <= LIMITS.quantity;
}

function combineRows(existing: ReviewRow, added: ReviewRow): ReviewRow {
  const regions = [...existing.regions, ...added.regions];
  // An unchecked row is unconfirmed, so it must not raise the count of a checked one.
  if (existing.kept !== added.kept)
    return { ...(existing.kept ? existing : added), id: existing.id, regions };
  if (added.quantity === null) return { ...existing, regions };
  const quantity = roundQuantity((existing.quantity ?? 0) + added.quantity);
  return { ...existing, regions, quantity, unit: existing.quantity === null ? added.unit : existing.unit };
}

/** Adds rows; a repeat of a listed food joins that food's row. */
export function addRows(session: ScanSession, addedRows: readonly ReviewRow[]): ScanSession {
  let { rows } = session;
  for (const added of addedRows) {
    const existing = rows.find((row) => canCombineRows(row, added));
    rows = existing
      ? rows.map((row) => (row === existing ? combineRows(row, added) : row))
      : [...rows, added];
  }
  return { ...session, rows };
}

interface ScannedPhoto {
  photoId: string;
  location: StorageLocation;
  recognition: Recognition;
}

export function addRecognition(
  session: ScanSession,
  { photoId, location, recognition }: ScannedPhoto,
  createId: () => string,
): ScanSession {
  const rows = recognition.detections.map(({ boxes, ...detection }) => ({
    ...detection,
    id: createId(),
    isNamedByUser: false,
    regions: boxes.map((box) => ({ photoId, box })),
    location: location === session.location ? null : location,
    bestBefore: null,
  }));
  const unnamedRegions = recognition.unnamedObjects.map((object) => ({ ...object, id: createId(), photoId }));
  return { ...addRows(session, rows), unnamedRegions: [...unnamedRegions, ...session.unnamedRegions] };
}

export function createUserRow(id: string, food: TypedFood, regions: Region[]): ReviewRow {
  return {
    ...food,
    id,
    confidence: null,
    kept: true,
    alternatives: [],
    isFromLabel: false,
    isNamedByUser: true,
    regions,
    location: null,
    bestBefore: null,
  };
}

export type RowEdit = Partial<
  Pick<ReviewRow, 'name' | 'quantity' | 'unit' | 'kept' | 'location' | 'bestBefore'>
>;

function applyRowEdit(row: ReviewRow, edit: RowEdit): ReviewRow {
  const { name = row.name } = edit;
  if (normalizeName(name) === normalizeName(row.name)) {
    return { ...row, ...edit, isCountedByUser: row.isCountedByUser || edit.quantity !== undefined };
  }
  // The previous name becomes an alternative, so that a wrong tap is undone with one more.
  const alternatives = [row.name, ...row.alternatives.filter((alternative) => alternative !== name)];
  return { ...row, kept: true, ...edit, alternatives, isNamedByUser: true, isFromLabel: false };
}

export function editRow(session: ScanSession, rowId: string, edit: RowEdit): ScanSession {
  return { ...session, rows: session.rows.map((row) => (row.id === rowId ? applyRowEdit(row, edit) : row)) };
}

export function removeRow(session: ScanSession, rowId: string): ScanSession {
  return { ...session, rows: session.rows.filter((row) => row.id !== rowId) };
}

export function insertRow(session: ScanSession, row: ReviewRow, index: number): ScanSession {
  return { ...session, rows: [...session.rows.slice(0, index), row, ...session.rows.slice(index)] };
}

export function setRowsKept(session: ScanSession, rowIds: readonly string[], kept: boolean): ScanSession {
  return { ...session, rows: session.rows.map((row) => (rowIds.includes(row.id) ? { ...row, kept } : row)) };
}

export function removeUnnamedRegion(session: ScanSession, regionId: string): ScanSession {
  return { ...session, unnamedRegions: session.unnamedRegions.filter((region) => region.id !== regionId) };
}
