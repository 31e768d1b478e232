export function addAuditRoutes() {}
