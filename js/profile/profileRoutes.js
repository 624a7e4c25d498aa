export const lockedProfileRoutes = [];
export const profileRoutes = [];
