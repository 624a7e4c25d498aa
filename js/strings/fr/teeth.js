export const teeth = {};
