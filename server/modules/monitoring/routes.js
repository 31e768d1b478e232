export function addMonitoringRoutes() {}
