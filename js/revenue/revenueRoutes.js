export const revenueRoutes = [];
