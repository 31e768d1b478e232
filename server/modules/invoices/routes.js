export function addInvoiceRoutes() {}
