export async function loadDemoInventory() {}
