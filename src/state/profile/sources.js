/** The companies that the user has to hand over or delete before deleting their account. */
export const SOLE_OWNED_COMPANIES_SOURCE = { path: '/me/sole-owned-companies' };
