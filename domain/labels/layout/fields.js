import { FORMER_MEMBER_NAME } from '../../access/index.js';
import { DEFAULT_LOCALE } from '../../accounts/index.js';
import { formatInstant } from '../../time/index.js';

// What is printed on paper. The captions are shorter than the app's, to fit 40 mm.
const TEXTS_BY_LOCALE = {
  'pt-BR': {
    dateFormat: 'DD/MM/YYYY',
    prepared: 'Preparo',
    expiry: 'VALIDADE',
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
    prepared: 'Prepared',
    expiry: 'EXPIRES',
    preparer: 'By',
    formerMember: FORMER_MEMBER_NAME,
    brand: 'Brand',
    lot: 'Lot',
    manufacturerExpiry: 'Mfr exp',
    storageMethods: { chilled: 'Chilled', frozen: 'Frozen', thawing: 'Thawing', room: 'Room temperature' },
    testTitle: 'TEST',
  },
};

/**
 * Returns the three sections of `label`, which rules separate. A field is `{text, style, maxLineCount}`.
 * Fields without a value are left out.
 */
export function listLabelSections(label, { locale, timezone }) {
  const texts = TEXTS_BY_LOCALE[locale] ?? TEXTS_BY_LOCALE[DEFAULT_LOCALE];
  const formatDateTime = (instant) => formatInstant(instant, timezone, `${texts.dateFormat} HH:mm`);
  const formatDate = (date) => date && formatInstant(date, 'UTC', texts.dateFormat);
  const addCaption = (caption, value) => value && `${caption}: ${value}`;
  const createField = (text, style, maxLineCount = 1) => (text ? { text, style, maxLineCount } : null);
  const preparerName = label.preparerName === FORMER_MEMBER_NAME ? texts.formerMember : label.preparerName;
  const details = [texts.storageMethods[label.storageMethod], label.quantity].filter(Boolean).join(', ');

  const header = [
    createField(label.isTest ? addCaption(texts.testTitle, label.productName) : label.productName, 'title', 3),
    createField(details, 'body', 2),
  ];
  const dates = [
    createField(addCaption(texts.prepared, formatDateTime(label.preparedAt)), 'body'),
    createField(texts.expiry, 'footer'),
    createField(formatDateTime(label.expiresAt), 'expiry'),
  ];
  const footer = [
    createField(addCaption(texts.brand, label.brand), 'footer', 2),
    createField(addCaption(texts.lot, label.lot), 'footer', 2),
    createField(addCaption(texts.manufacturerExpiry, formatDate(label.manufacturerExpiryDate)), 'footer'),
    createField(addCaption(texts.preparer, preparerName), 'footer', 2),
    createField(label.storeName, 'footer', 2),
  ];
  return [header, dates, footer].map((fields) => fields.filter(Boolean));
}
