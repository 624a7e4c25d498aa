export const employeeRoutes = [];
