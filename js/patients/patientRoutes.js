export const patientRoutes = [];
