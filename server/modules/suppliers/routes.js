export function addSupplierRoutes() {}
