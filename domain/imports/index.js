export * from './columns.js';
export * from './members/exportRows.js';
export * from './members/planMembers.js';
export * from './products/catalog.js';
export * from './products/exportRows.js';
export * from './products/planProduct.js';
export * from './schemas.js';
export * from './table.js';
