import { createFileForm } from '../server/apiClient.js';

const SUPPLIER_COUNT = 40;

const buildCsv = (rows) => rows.map((cells) => cells.join(';')).join('\r\n');

/** Builds a file of `rowCount` rows, two per product: the company's values and a price, then a store's and another. */
export function buildProductsCsv({ rowCount, storeNames, namePrefix = 'Produto', price = '5,90' }) {
  const rows = Array.from({ length: rowCount }, (_value, index) => {
    const productNumber = Math.floor(index / 2) + 1;
    const product = [`${namePrefix} ${productNumber}`, 'kg', `Grupo ${productNumber % 12}`];
    const supplier = [`Fornecedor ${(index % SUPPLIER_COUNT) + 1}`, price];
    return index % 2 === 0
      ? [...product, '3 dias', '', '5', '20', ...supplier]
      : [...product, '', storeNames[productNumber % storeNames.length], '2', '8', ...supplier];
  });
  const titles = 'Produto;Unidade;Grupo;Refrigerado;Loja;Estoque mínimo;Estoque ideal;Fornecedor;Preço';
  return buildCsv([[titles], ...rows]);
}

/** Builds a file of `rowCount` people: an invited manager per store, and cooks without an e-mail address. */
export function buildMembersCsv({ rowCount, storeNames, namePrefix = 'Pessoa' }) {
  const rows = Array.from({ length: rowCount }, (_value, index) => {
    const access = index < storeNames.length ? [`${namePrefix}${index + 1}@example.com`, 'Gerente'] : ['', 'Equipe'];
    return [`${namePrefix} ${index + 1}`, ...access, storeNames[index % storeNames.length]];
  });
  return buildCsv([['Nome', 'E-mail', 'Função', 'Lojas'], ...rows]);
}

/** Sends `content`, text or bytes, to an import route, and returns the response. */
export function sendImport(
  caller,
  company,
  content,
  { kind = 'products', mode = 'apply', fileName = 'file.csv' } = {},
) {
  return caller.send('POST', `/imports/${kind}?company=${company.id}&mode=${mode}`, createFileForm(content, fileName));
}

/** Imports a new supplier's price list, which the audit log then shows. */
export function loadDemoImport({ owner, company }) {
  const rows = [
    ['Produto', 'Unidade', 'Fornecedor', 'Preço', 'Embalagem'],
    ['Cebola', 'kg', 'Sítio Verde', 'R$ 7,90', '10'],
    ['Tomate italiano', 'kg', 'Sítio Verde', 'R$ 11,50', '5'],
  ];
  return owner.post(`/imports/products?company=${company.id}&mode=apply`, createFileForm(buildCsv(rows), 'precos.csv'));
}
