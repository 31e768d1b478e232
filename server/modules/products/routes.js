export function addProductRoutes() {}
