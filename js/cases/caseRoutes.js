export const caseRoutes = [];
