export function addLabelRoutes() {}
