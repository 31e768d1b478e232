import { FORMER_MEMBER_NAME } from '../../access/index.js';
import { formatInstant } from '../../time/index.js';

// What is printed on paper. The captions are shorter than the app's, to fit 40 mm.
const TEXTS_BY_LOCALE = {
  'pt-BR': {
    dateFormat: 'DD/MM/YYYY',
    handlings: {
      prepared: 'Preparo',
      opened: 'Aberto',
      thawed: 'Descong. desde',
      frozen: 'Congelado',
      portioned: 'Fracionado',
    },
    expiry: 'VALIDADE',
    shortExpiry: 'VAL',
    preparer: 'Resp.',
    formerMember: 'ex-membro',
    brand: 'Marca',
    lot: 'Lote',
    manufacturerExpiry: 'V.orig.',
    storageMethods: { chilled: 'Refrigerado', frozen: 'Congelado', thawing: 'Descongelando', room: 'Temp. ambiente' },
    testTitle: 'TESTE',
  },
  en: {
    dateFormat: 'YYYY-MM-DD',
    handlings: {
      prepared: 'Prepared',
      opened: 'Opened',
      thawed: 'Thawing since',
      frozen: 'Frozen',
      portioned: 'Portioned',
    },
    expiry: 'EXPIRES',
    shortExpiry: 'EXP',
    preparer: 'By',
    formerMember: FORMER_MEMBER_NAME,
    brand: 'Brand',
    lot: 'Lot',
    manufacturerExpiry: 'Mfr exp',
    storageMethods: { chilled: 'Chilled', frozen: 'Frozen', thawing: 'Thawing', room: 'Room temperature' },
    testTitle: 'TEST',
  },
};

/** Food that goes to thaw is thawing since `preparedAt`, unless it was already thawing when it was portioned. */
export function getPrintedHandling({ storageMethod, handling = 'prepared' }) {
  return storageMethod === 'thawing' && handling !== 'portioned' ? 'thawed' : handling;
}

/**
 * Returns the three sections of one copy of `label`, which rules separate. A field is `{name, text, style, lineCounts}`,
 * where `lineCounts` are the line limits to try in order. Fields without a value are left out.
 */
export function listLabelSections(label, { locale, timezone, copyNumber, isExpiryInline }) {
  const texts = TEXTS_BY_LOCALE[locale];
  const formatDateTime = (instant) => formatInstant(instant, timezone, `${texts.dateFormat} HH:mm`);
  const formatDate = (date) => date && formatInstant(date, 'UTC', texts.dateFormat);
  const addCaption = (caption, value) => value && `${caption}: ${value}`;
  const createField = (name, text, style, lineCounts = [1]) => (text ? { name, text, style, lineCounts } : null);
  const title = label.isTest ? addCaption(texts.testTitle, label.productName) : label.productName;
  const preparerName = label.preparerName === FORMER_MEMBER_NAME ? texts.formerMember : label.preparerName;
  const details = [label.copyCount > 1 && `#${copyNumber}`, texts.storageMethods[label.storageMethod], label.quantity];
  const preparedCaption = texts.handlings[getPrintedHandling(label)];
  const expiry = formatDateTime(label.expiresAt);
  const manufacturerExpiry = formatDate(label.manufacturerExpiryDate);

  const header = [
    createField('productName', title, 'title', [3, Infinity]),
    createField('details', details.filter(Boolean).join(', '), 'body', [2]),
  ];
  const dates = [
    createField('preparedAt', addCaption(preparedCaption, formatDateTime(label.preparedAt)), 'body', [1, 2]),
    createField('expiryCaption', !isExpiryInline && texts.expiry, 'footer'),
    createField('expiresAt', isExpiryInline ? `${texts.shortExpiry} ${expiry}` : expiry, 'expiry'),
  ];
  const footer = [
    createField('brand', addCaption(texts.brand, label.brand), 'footer', [2]),
    createField('lot', addCaption(texts.lot, label.lot), 'footer', [2]),
    createField('manufacturerExpiryDate', addCaption(texts.manufacturerExpiry, manufacturerExpiry), 'footer'),
    createField('preparerName', addCaption(texts.preparer, preparerName), 'footer', [2]),
    createField('storeName', label.storeName, 'footer', [2]),
  ];
  return [header, dates, footer].map((fields) => fields.filter(Boolean));
}
