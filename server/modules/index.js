import { accountJobs } from './accounts/jobs.js';
import { addAccountRoutes } from './accounts/routes.js';
import { addHealthRoutes } from './health/routes.js';
import { mailJobs } from './mail/jobs.js';
import { addMemberRoutes } from './members/routes.js';
import { addStoreRoutes } from './stores/routes.js';

/** Each is called with `(router, dependencies)`. */
export const routeRegistrars = [addHealthRoutes, addAccountRoutes, addStoreRoutes, addMemberRoutes];

export const jobDefinitions = [...accountJobs, ...mailJobs];
