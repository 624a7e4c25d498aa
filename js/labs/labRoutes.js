export const labRoutes = [];
