export async function loadDemoInvoices() {}
