export const LOCATIONS = ['fridge', 'pantry', 'counter'] as const;
export type StorageLocation = (typeof LOCATIONS)[number];
