import { CELL_TYPES } from './cellTypes.js';

const defineColumn = (field, type, portugueseName, englishName, options) => ({
  field,
  type,
  names: { 'pt-BR': portugueseName, en: englishName },
  ...options,
});

/** The columns of each import kind, in the order of the export. */
export const IMPORT_COLUMNS = {
  products: [
    defineColumn('name', CELL_TYPES.name, 'Produto', 'Product', { isRequired: true }),
    defineColumn('unit', CELL_TYPES.unit, 'Unidade', 'Unit', { isRequired: true }),
    defineColumn('groupName', CELL_TYPES.name, 'Grupo', 'Group'),
    defineColumn('shelfLifeMinutes', CELL_TYPES.shelfLife, 'Validade', 'Shelf life'),
    defineColumn('chilled', CELL_TYPES.shelfLife, 'Refrigerado', 'Chilled'),
    defineColumn('frozen', CELL_TYPES.shelfLife, 'Congelado', 'Frozen'),
    defineColumn('thawing', CELL_TYPES.shelfLife, 'Descongelando', 'Thawing'),
    defineColumn('room', CELL_TYPES.shelfLife, 'Ambiente', 'Room temperature', { aliases: ['Room', 'Ambient'] }),
    defineColumn('storeName', CELL_TYPES.name, 'Loja', 'Store', { aliases: ['Lojas', 'Stores'] }),
    defineColumn('minStock', CELL_TYPES.quantity, 'Estoque mínimo', 'Minimum stock', { aliases: ['Min stock'] }),
    defineColumn('targetStock', CELL_TYPES.quantity, 'Estoque ideal', 'Target stock'),
    defineColumn('supplierName', CELL_TYPES.name, 'Fornecedor', 'Supplier'),
    defineColumn('priceCents', CELL_TYPES.price, 'Preço', 'Price', { aliases: ['Preço (R$)', 'Price (R$)'] }),
    defineColumn('packSize', CELL_TYPES.packSize, 'Embalagem', 'Pack size'),
  ],
  members: [
    defineColumn('name', CELL_TYPES.name, 'Nome', 'Name', { isRequired: true }),
    defineColumn('email', CELL_TYPES.email, 'E-mail', 'E-mail'),
    defineColumn('role', CELL_TYPES.role, 'Função', 'Role'),
    defineColumn('storeNames', CELL_TYPES.nameList, 'Lojas', 'Stores', { aliases: ['Loja', 'Store'] }),
  ],
};
