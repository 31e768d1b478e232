import { randomUUID } from 'node:crypto';
import { DEMO_INGREDIENTS, DEMO_PREPARATIONS } from './products.js';

export function createProduct(creator, company, fields = {}) {
  const defaults = { name: 'Molho de tomate', unit: 'kg', shelfLifeMinutes: 4320, minStock: 2, targetStock: 10 };
  return creator.post('/products', { id: randomUUID(), companyId: company.id, ...defaults, ...fields });
}

export async function loadDemoInventory({ owner, company }) {
  for (const fields of DEMO_PREPARATIONS) await createProduct(owner, company, fields);
  for (const { fields } of DEMO_INGREDIENTS) await createProduct(owner, company, fields);
}
