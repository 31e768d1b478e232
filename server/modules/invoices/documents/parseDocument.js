import { isAccessKey } from '@prumo/domain/invoices';
import { getInstant } from '@prumo/domain/time';
import { dateSchema, instantSchema, nameSchema } from '@prumo/domain/validation';
import { XmlParseError } from 'libxml2-wasm';
import { z } from 'zod';
import { BadRequestError } from '../../../http/errors.js';
import { readXml, XmlLimitError } from '../../../xml/readXml.js';

const MAX_INSTALLMENT_COUNT = 120;
const CANCELLATION_EVENT_TYPE = '110111';
const REGISTERED_EVENT_CODES = ['135', '155'];
const STATUSES_BY_SITUATION = { 2: 'denied', 3: 'cancelled' };
const PURPOSES_BY_CODE = { 1: 'normal', 4: 'return' };
const STATUSES_BY_PROTOCOL_CODE = {
  100: 'complete',
  120: 'complete',
  150: 'complete',
  101: 'cancelled',
  151: 'cancelled',
  110: 'denied',
  301: 'denied',
  302: 'denied',
  303: 'denied',
};

const codeSchema = z.coerce.number().int().nullable();
const issuerNameSchema = nameSchema.transform((name) => name.replace(/\s+/g, ' '));
const accessKeySchema = z
  .string()
  .transform((text) => text.toUpperCase().replace(/^NFE|[\s./-]/g, ''))
  .refine(isAccessKey);
// A CNPJ or a CPF. SEFAZ has already verified its check digits.
const partyTaxIdSchema = z
  .string()
  .transform((text) => text.toUpperCase().replace(/[\s./-]/g, ''))
  .pipe(z.string().regex(/^(\d{11}|[0-9A-Z]{12}\d{2})$/));
const centsSchema = z
  .string()
  .regex(/^\d{1,13}(\.\d{1,2})?$/)
  .transform((text) => {
    const [integerDigits, decimalDigits = ''] = text.split('.');
    return Number(integerDigits + decimalDigits.padEnd(2, '0'));
  });
// Noon in Brasília falls on the same date in every Brazilian time zone.
const noonInstantSchema = dateSchema.transform((date) => getInstant(date, '12:00', 'America/Sao_Paulo'));

function createFieldError(field) {
  return new BadRequestError('invoice_field_invalid', `NF-e field ${field} is missing or invalid`, { field });
}

function readField(element, path, schema) {
  const result = schema.safeParse(element.getText(path));
  if (!result.success) throw createFieldError(path);
  return result.data;
}

const readOptionalField = (element, path, schema) => readField(element, path, schema.nullable());

function readInstallments(invoice) {
  if (invoice.countElements('cobr/dup') > MAX_INSTALLMENT_COUNT) throw createFieldError('cobr/dup');
  return invoice.listElements('cobr/dup').map((installment) => ({
    dueDate: readOptionalField(installment, 'dVenc', dateSchema),
    amountCents: readField(installment, 'vDup', centsSchema),
  }));
}

/** Returns the status that SEFAZ's protocol gives `accessKey`, or null when `root` holds no such protocol. */
function readProtocolStatus(root, accessKey) {
  if (accessKeySchema.safeParse(root.getText('protNFe/infProt/chNFe')).data !== accessKey) return null;
  return STATUSES_BY_PROTOCOL_CODE[readField(root, 'protNFe/infProt/cStat', codeSchema)] ?? null;
}

function readInvoice(root) {
  if (root.countElements('.//infNFe') !== 1) throw createFieldError('infNFe');

  const [invoice] = root.listElements('.//infNFe');
  const accessKey = readField(invoice, '@Id', accessKeySchema);
  const protocolStatus = readProtocolStatus(root, accessKey);
  const baseTotalCents = readField(invoice, 'total/ICMSTot/vNF', centsSchema);
  const totalCents = readOptionalField(invoice, 'total/vNFTot', centsSchema) ?? baseTotalCents;
  return {
    kind: 'invoice',
    accessKey,
    status: protocolStatus ?? 'complete',
    issuerTaxId:
      readOptionalField(invoice, 'emit/CPF', partyTaxIdSchema) ?? readField(invoice, 'emit/CNPJ', partyTaxIdSchema),
    issuerName: readField(invoice, 'emit/xNome', issuerNameSchema),
    recipientTaxId:
      readOptionalField(invoice, 'dest/CNPJ', partyTaxIdSchema) ??
      readOptionalField(invoice, 'dest/CPF', partyTaxIdSchema),
    // Layouts before 3.10 have only the date.
    issuedAt:
      readOptionalField(invoice, 'ide/dEmi', noonInstantSchema) ?? readField(invoice, 'ide/dhEmi', instantSchema),
    totalCents,
    baseTotalCents,
    installments: readInstallments(invoice),
    itemCount: invoice.countElements('det'),
    purpose: PURPOSES_BY_CODE[readField(invoice, 'ide/finNFe', codeSchema) ?? 1] ?? 'adjustment',
    isInbound: readField(invoice, 'ide/tpNF', codeSchema) === 0,
    isTest: readField(invoice, 'ide/tpAmb', codeSchema) === 2,
    isConsumerInvoice: readField(invoice, 'ide/mod', codeSchema) === 65,
    hasProtocol: protocolStatus !== null,
    hasConflictingTotals: totalCents !== baseTotalCents,
  };
}

function readSummary(summary) {
  return {
    kind: 'summary',
    accessKey: readField(summary, 'chNFe', accessKeySchema),
    status: STATUSES_BY_SITUATION[readField(summary, 'cSitNFe', codeSchema)] ?? 'summary',
    issuerTaxId: readOptionalField(summary, 'CPF', partyTaxIdSchema) ?? readField(summary, 'CNPJ', partyTaxIdSchema),
    issuerName: readField(summary, 'xNome', issuerNameSchema),
    recipientTaxId: null,
    issuedAt: readField(summary, 'dhEmi', instantSchema),
    authorizedAt: readOptionalField(summary, 'dhRecbto', instantSchema),
    totalCents: readField(summary, 'vNF', centsSchema),
    baseTotalCents: null,
    installments: [],
    itemCount: null,
    isInbound: readField(summary, 'tpNF', codeSchema) === 0,
    hasProtocol: true,
  };
}

function readEvent(event, isRegistered) {
  const isCancellation = isRegistered && event.getText('tpEvento') === CANCELLATION_EVENT_TYPE;
  return {
    kind: isCancellation ? 'cancellation' : 'otherEvent',
    accessKey: isCancellation ? readField(event, 'chNFe', accessKeySchema) : null,
    recipientTaxId: null,
  };
}

function readProcessedEvent(root) {
  const [event] = root.listElements('evento/infEvento');
  if (!event) throw createFieldError('evento/infEvento');
  return {
    ...readEvent(event, REGISTERED_EVENT_CODES.includes(root.getText('retEvento/infEvento/cStat'))),
    recipientTaxId: readOptionalField(root, 'retEvento/infEvento/CNPJDest', partyTaxIdSchema),
  };
}

function readDocument(root) {
  switch (root.name) {
    case 'nfeProc':
    case 'NFe':
      return readInvoice(root);
    case 'resNFe':
      return readSummary(root);
    case 'procEventoNFe':
      return readProcessedEvent(root);
    case 'resEvento':
      // SEFAZ summarizes only registered events.
      return readEvent(root, true);
    default:
      throw new BadRequestError('invoice_not_nfe', `Root element ${root.name} is not an NF-e document`);
  }
}

/** Parses NF-e XML into a document of `kind` invoice, summary, cancellation or otherEvent, or throws 400. */
export function parseDocument(xmlBytes) {
  try {
    return readXml(xmlBytes, readDocument);
  } catch (error) {
    if (error instanceof XmlLimitError) throw new BadRequestError('invoice_xml_too_complex', error.message);
    if (!(error instanceof XmlParseError)) throw error;
    const [firstMessage] = error.message.split('\n');
    throw new BadRequestError('invoice_xml_malformed', `The file is not acceptable XML: ${firstMessage}`);
  }
}
