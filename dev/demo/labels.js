export async function loadDemoLabels() {}
