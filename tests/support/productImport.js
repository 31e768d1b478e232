import { createImportTeam } from './imports.js';

export const CATALOG_LINES = [
  'Produto;Unidade;Grupo;Validade;Refrigerado;Congelado;Loja;Estoque mínimo;Estoque ideal;Fornecedor;Preço;Embalagem',
  'Molho;L;Preparos;;3 dias;30 dias;;;;;;',
  'Brioche;un;Padaria;8 horas;;;;10;60;Forno Bom;R$ 1,20;',
  'Cebola;kg;Feira;;;;;5;20;Sítio;4,90;10',
  'Cebola;kg;;;;;;;;Horta;5,5;',
  'Cebola;kg;;;;;Centro;2,5;8;Sítio;4,50;',
  'Molho;L;;;2d;;Manaus;;;Horta;9;',
];

export async function createProductTeam(server) {
  const team = await createImportTeam(server, 'products');
  const listProducts = async (store = team.store) => (await team.owner.get(`/products?store=${store.id}`)).items;
  const listSuppliers = async () => (await team.owner.get(`/suppliers?company=${team.company.id}`)).items;
  return {
    ...team,
    listProducts,
    listSuppliers,
    findProduct: async (name, store) => (await listProducts(store)).find((product) => product.name === name),
    async listPrices(supplierName) {
      const { prices } = (await listSuppliers()).find(({ name }) => name === supplierName);
      return prices.map(({ storeId, priceCents, packSize }) => [storeId, priceCents, packSize]);
    },
  };
}

export async function createCatalog(server) {
  const team = await createProductTeam(server);
  return { ...team, firstReport: await team.importLines(team.owner, CATALOG_LINES) };
}
