export async function loadDemoFinance() {}
