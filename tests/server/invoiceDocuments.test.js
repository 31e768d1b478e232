import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listReviewReasons } from '@prumo/domain/invoices';
import { buildEventXml, buildInvoiceFields, buildInvoiceXml, buildSummaryXml } from '../../dev/fakes/invoiceXml.js';
import { parseDocument } from '../../server/modules/invoices/documents/parseDocument.js';
import { STORE_TAX_ID, UNRELATED_TAX_ID } from '../support/invoiceTeam.js';

const buildXml = (fields) => buildInvoiceXml(buildInvoiceFields(fields));
const parseXml = (xml, encoding) => parseDocument(Buffer.from(xml, encoding));
const addGrandTotal = (xml) => xml.replace('</total>', '<vNFTot>909.00</vNFTot></total>');

test('parseDocument reads ISO-8859-1', () => {
  const document = parseXml(buildXml().replace('UTF-8', 'ISO-8859-1'), 'latin1');

  assert.equal(document.issuerName, 'Laticínios Serra Azul Ltda');
});

test('parseDocument replaces no-break spaces and line breaks in the issuer name', () => {
  assert.equal(parseXml(buildXml({ issuerName: 'Serra\u00a0Azul\n  Ltda' })).issuerName, 'Serra Azul Ltda');
});

test('parseDocument reads elements with a namespace prefix', () => {
  const xml = buildXml()
    .replace(/<(\/?)(\w)/g, '<$1ns2:$2')
    .replace('xmlns=', 'xmlns:ns2=');

  assert.equal(parseXml(xml).totalCents, 90000);
});

for (const [total, expectedCents] of [
  ['12', 1200],
  ['12.5', 1250],
  ['4.35', 435],
  ['9999999999999.99', 999999999999999],
]) {
  test(`parseDocument reads vNF ${total} as ${expectedCents} cents`, () => {
    assert.equal(parseXml(buildXml({ total })).totalCents, expectedCents);
  });
}

test('parseDocument prefers vNFTot to vNF', () => {
  assert.equal(parseXml(addGrandTotal(buildXml())).totalCents, 90900);
});

test('parseDocument reads the date-only dEmi of older layouts', () => {
  const xml = buildXml().replace(/<dhEmi>.*<\/dhEmi>/, '<dEmi>2013-07-04</dEmi>');

  assert.equal(parseXml(xml).issuedAt, '2013-07-04T15:00:00.000Z');
});

test('parseDocument reads an issuer with a CPF', () => {
  const xml = buildXml().replace('<CNPJ>45723174000110</CNPJ>', '<CPF>12345678909</CPF>');

  assert.equal(parseXml(xml).issuerTaxId, '12345678909');
});

test('parseDocument reads a summary with cSitNFe 3 as cancelled', () => {
  assert.equal(parseXml(buildSummaryXml(buildInvoiceFields({ situation: 3 }))).status, 'cancelled');
});

test('parseDocument reads a protocol with cStat 302 as denied', () => {
  assert.equal(parseXml(buildXml({ protocolCode: 302 })).status, 'denied');
});

test('parseDocument does not treat a rejected cancellation request as a cancellation', () => {
  assert.equal(parseXml(buildEventXml(buildInvoiceFields(), { statusCode: 501 })).kind, 'otherEvent');
});

for (const [description, xml, expectedError] of [
  ['an empty file', '', { code: 'invoice_xml_malformed' }],
  ['a truncated file', buildXml().slice(0, 400), { code: 'invoice_xml_malformed' }],
  ['a DOCTYPE', '<!DOCTYPE NFe [<!ENTITY name SYSTEM "name.txt">]><NFe>&name;</NFe>', { message: /DOCTYPE/ }],
  ['a CT-e', '<cteProc/>', { code: 'invoice_not_nfe' }],
  ['a decimal comma', buildXml({ total: '900,00' }), { details: { field: 'total/ICMSTot/vNF' } }],
  ['an impossible due date', buildXml({ installments: [['2026-02-30', '900']] }), { details: { field: 'dVenc' } }],
  ['a short access key', buildXml({ accessKey: '3526' }), { details: { field: '@Id' } }],
]) {
  test(`parseDocument rejects ${description} with its cause`, () => {
    assert.throws(() => parseXml(xml), expectedError);
  });
}

for (const [description, xml, expectedReasons] of [
  ['an ordinary purchase', buildXml(), []],
  ['another recipient', buildXml({ recipientTaxId: UNRELATED_TAX_ID }), ['unknown_recipient']],
  ['no recipient', buildXml({ recipientTaxId: null }), ['missing_recipient']],
  ['finNFe 4', buildXml({ purpose: 4 }), ['return']],
  ['finNFe 2', buildXml({ purpose: 2 }), ['adjustment']],
  ['tpNF 0', buildXml({ direction: 0 }), ['inbound']],
  ['tpAmb 2', buildXml({ environment: 2 }), ['test_environment']],
  ['model 65', buildXml({ model: 65 }), ['consumer_invoice']],
  ['a bare NFe', buildXml().match(/<NFe>.*<\/NFe>/s)[0], ['no_protocol']],
  ['the protocol of another access key', buildXml().replace('<chNFe>35', '<chNFe>41'), ['no_protocol']],
  ['a wrong check digit', buildXml({ accessKey: '1'.repeat(44) }), ['invalid_check_digit']],
  ['instalments below the total', buildXml({ installments: [['2026-03-10', '1']] }), ['total_mismatch']],
  ['vNFTot above vNF', addGrandTotal(buildXml()), ['total_mismatch']],
]) {
  test(`listReviewReasons returns [${expectedReasons}] for ${description}`, () => {
    assert.deepEqual(listReviewReasons(parseXml(xml), { taxId: STORE_TAX_ID }), expectedReasons);
  });
}
