export const localRoutes = [];
