export function addRunRoutes() {}
