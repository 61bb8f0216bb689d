export const cooking = {};
