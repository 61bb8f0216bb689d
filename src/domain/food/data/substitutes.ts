export const SUBSTITUTE_GROUPS: readonly string[] = ['onion, shallot, leek, green onion'];
export const ONE_WAY_SUBSTITUTES: Record<string, string> = {};
