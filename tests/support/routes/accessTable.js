// Who may send each sample request. This is the specification of access, so it imports nothing from the server.
const OWNER = ['owner'];
const STORE_MANAGERS = [...OWNER, 'manager'];
const COMPANY_MANAGERS = [...STORE_MANAGERS, 'siblingManager'];
const MANAGERS_AND_ASSIGNEE = [...STORE_MANAGERS, 'staff'];
const STORE_MEMBERS = [...MANAGERS_AND_ASSIGNEE, 'unassignedStaff', 'staffAndForeignOwner'];
const SIGNED_IN = [...STORE_MEMBERS, 'siblingManager', 'siblingStaff', 'foreignOwner', 'removedManager'];
const ANYONE = [...SIGNED_IN, 'anonymous'];

export const ADMITTED_CALLERS = {
  'GET /health': ANYONE,
  'POST /auth/signup': ANYONE,
  'POST /auth/login': ANYONE,
  'POST /auth/password-reset': ANYONE,
  'POST /auth/password-reset/confirm': ANYONE,

  // The caller's own account.
  'POST /auth/logout': SIGNED_IN,
  'GET /me': SIGNED_IN,
  'PUT /me': SIGNED_IN,
  'PUT /me/password': SIGNED_IN,
  'GET /me/sole-owned-companies': SIGNED_IN,
  'DELETE /me': SIGNED_IN,
  'GET /companies': SIGNED_IN,
  'POST /companies': SIGNED_IN,
  'GET /stores': SIGNED_IN,
  'GET /sync': SIGNED_IN,
  'POST /invites/accept': SIGNED_IN,
  'GET /notifications': SIGNED_IN,
  'POST /notifications/read': SIGNED_IN,

  // Runs, answers and photos: staff reach only those that are assigned to them.
  'GET /assignments': STORE_MEMBERS,
  'GET /runs': STORE_MEMBERS,
  'GET /runs (own)': STORE_MEMBERS,
  'POST /runs': STORE_MEMBERS,
  'POST /media': STORE_MEMBERS,
  'GET /runs/:id': MANAGERS_AND_ASSIGNEE,
  'POST /runs/:id/answers': MANAGERS_AND_ASSIGNEE,
  'POST /runs/:id/answers (run not created yet)': MANAGERS_AND_ASSIGNEE,
  'POST /runs/:id/finish': MANAGERS_AND_ASSIGNEE,
  'GET /media/:id': MANAGERS_AND_ASSIGNEE,
  'GET /media/:id/thumbnail': MANAGERS_AND_ASSIGNEE,

  // Dashboard, history, alerts, schedules, shopping lists, finance and invoices.
  'GET /dashboard': STORE_MANAGERS,
  'GET /comparison': STORE_MANAGERS,
  'GET /runs (history)': STORE_MANAGERS,
  'GET /readings': STORE_MANAGERS,
  'GET /thumbnails': STORE_MANAGERS,
  'GET /alerts': STORE_MANAGERS,
  'POST /alerts/:id/resolve': STORE_MANAGERS,
  'GET /schedules': STORE_MANAGERS,
  'POST /schedules': STORE_MANAGERS,
  'PUT /schedules/:id': STORE_MANAGERS,
  'DELETE /schedules/:id': STORE_MANAGERS,
  'GET /shopping-lists': STORE_MANAGERS,
  'PUT /shopping-lists/:id': STORE_MANAGERS,
  'POST /inventory-counts/:id/reopen': STORE_MANAGERS,
  'GET /finance/entries': STORE_MANAGERS,
  'GET /finance/entry-totals': STORE_MANAGERS,
  'POST /finance/entries': STORE_MANAGERS,
  'PUT /finance/entries/:id': STORE_MANAGERS,
  'DELETE /finance/entries/:id': STORE_MANAGERS,
  'GET /finance/categories': STORE_MANAGERS,
  'GET /finance/income-statement': STORE_MANAGERS,
  'GET /finance/cash-flow': STORE_MANAGERS,
  'GET /invoices': STORE_MANAGERS,
  'POST /invoices': STORE_MANAGERS,
  'GET /invoices/import-status': STORE_MANAGERS,
  'GET /invoices/:id': STORE_MANAGERS,
  'DELETE /invoices/:id': STORE_MANAGERS,
  'GET /invoices/:id/xml': STORE_MANAGERS,
  'POST /invoices/:id/confirm': STORE_MANAGERS,
  'POST /invoices/:id/move': STORE_MANAGERS,
  'POST /invoices/:id/payables': STORE_MANAGERS,

  // Labels and inventory counts.
  'GET /labels': STORE_MEMBERS,
  'GET /labels/usage': STORE_MEMBERS,
  'POST /labels': STORE_MEMBERS,
  'POST /labels/batch': STORE_MEMBERS,
  'GET /labels/:id': STORE_MEMBERS,
  'PUT /labels/:id': STORE_MEMBERS,
  'POST /labels/:id/outcomes': STORE_MEMBERS,
  'GET /inventory-counts': STORE_MEMBERS,
  'POST /inventory-counts': STORE_MEMBERS,
  'PUT /inventory-counts/:id': STORE_MEMBERS,

  // A store's settings, printers, own items and own prices. Staff read printers and items.
  'GET /printers': STORE_MEMBERS,
  'GET /products': STORE_MEMBERS,
  'PUT /stores/:id': STORE_MANAGERS,
  'POST /printers': STORE_MANAGERS,
  'PUT /printers/:id': STORE_MANAGERS,
  'DELETE /printers/:id': STORE_MANAGERS,
  'PUT /products/:id/stores/:storeId': STORE_MANAGERS,
  'GET /suppliers': STORE_MANAGERS,
  'PUT /suppliers/:id/prices': STORE_MANAGERS,

  // Company-wide records. The home store uses those in the samples, so the sibling store's manager cannot change them.
  'GET /templates': COMPANY_MANAGERS,
  'POST /templates': COMPANY_MANAGERS,
  'GET /products/extended-shelf-lives': OWNER,
  'POST /products': COMPANY_MANAGERS,
  'POST /suppliers': STORE_MANAGERS,
  'PUT /templates/:id': STORE_MANAGERS,
  'DELETE /templates/:id': STORE_MANAGERS,
  'PUT /products/:id': STORE_MANAGERS,
  'DELETE /products/:id': STORE_MANAGERS,
  'PUT /suppliers/:id': STORE_MANAGERS,
  'DELETE /suppliers/:id': STORE_MANAGERS,

  // Members. The samples refer to staff of the home store.
  'GET /members': COMPANY_MANAGERS,
  'POST /invites': STORE_MANAGERS,
  'POST /invites/:id/resend': STORE_MANAGERS,
  'DELETE /invites/:id': STORE_MANAGERS,
  'PUT /members/:id': STORE_MANAGERS,
  'DELETE /members/:id': STORE_MANAGERS,

  // The company, its set of stores, its managers, its certificates and its audit log.
  'PUT /companies/:id': OWNER,
  'DELETE /companies/:id': OWNER,
  'POST /stores': OWNER,
  'DELETE /stores/:id': OWNER,
  'GET /deleted-stores': OWNER,
  'POST /invites (manager)': OWNER,
  'PUT /members/:id (promotion)': OWNER,
  'GET /audit-events': OWNER,
  'GET /invoice-certificates': OWNER,
  'POST /invoice-certificates': OWNER,
  'PUT /invoice-certificates/:id': OWNER,
  'DELETE /invoice-certificates/:id': OWNER,
};
