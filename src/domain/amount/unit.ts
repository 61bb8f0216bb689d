export const UNITS = ['pcs', 'g', 'kg', 'ml', 'l', 'cup', 'tbsp', 'tsp', 'pack'] as const;
export type Unit = (typeof UNITS)[number];

export function isUnit(value: string | null): value is Unit {
  return UNITS.some((unit) => unit === value);
}
