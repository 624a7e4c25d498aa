export const revenue = {};
