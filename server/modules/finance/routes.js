export function addFinanceRoutes() {}
