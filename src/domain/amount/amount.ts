import round from 'lodash/round';

/** A null quantity is unknown. A quantity with a null unit is a count of pieces. */
export interface Amount {
  quantity: number | null;
  unit: string | null;
}

interface UnitScale {
  baseUnit: string;
  factor: number;
}

const UNIT_SCALES = new Map<string | null, UnitScale>([
  [null, { baseUnit: 'pcs', factor: 1 }],
  ['kg', { baseUnit: 'g', factor: 1000 }],
  ['l', { baseUnit: 'ml', factor: 1000 }],
  ['cup', { baseUnit: 'ml', factor: 240 }],
  ['tbsp', { baseUnit: 'ml', factor: 15 }],
  ['tsp', { baseUnit: 'ml', factor: 5 }],
]);

function getUnitScale(unit: string | null): UnitScale {
  return UNIT_SCALES.get(unit) ?? { baseUnit: String(unit), factor: 1 };
}

/** Removes floating-point error, so that 0.1 + 0.2 is stored as 0.3. */
export function roundQuantity(quantity: number): number {
  return round(quantity, 6);
}

/** Returns null when the units measure different dimensions, such as mass and volume. */
export function convertQuantity(
  quantity: number,
  fromUnit: string | null,
  toUnit: string | null,
): number | null {
  const from = getUnitScale(fromUnit);
  const to = getUnitScale(toUnit);
  return from.baseUnit === to.baseUnit ? roundQuantity((quantity * from.factor) / to.factor) : null;
}

/** Rounds pieces and packs up to the whole number that can be bought. Other units are unchanged. */
export function roundUpCount({ quantity, unit }: Amount): Amount {
  const isCount = unit === null || unit === 'pcs' || unit === 'pack';
  return { quantity: isCount && quantity !== null ? Math.ceil(quantity) : quantity, unit };
}
