export const prescriptionRoutes = [];
