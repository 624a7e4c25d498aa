export const restorations = {};
