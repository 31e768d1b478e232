export function addScheduleRoutes() {}
