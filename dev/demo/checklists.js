export async function loadDemoChecklists() {}
