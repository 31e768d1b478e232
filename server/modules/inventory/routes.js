export function addInventoryRoutes() {}
