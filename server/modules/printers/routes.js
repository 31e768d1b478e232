export function addPrinterRoutes() {}
