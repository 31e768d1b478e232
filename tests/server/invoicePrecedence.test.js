import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStore } from '../../dev/demo/accounts.js';
import { uploadXml } from '../../dev/demo/invoices.js';
import { buildEventXml, buildInvoiceFields, buildInvoiceXml, buildSummaryXml } from '../../dev/fakes/invoiceXml.js';
import { BRANCH_TAX_ID, listPayables, THREE_INSTALLMENTS, UNRELATED_TAX_ID } from '../support/invoiceTeam.js';
import { setUpInvoiceImport } from '../support/setUpInvoiceImport.js';

const { owner, createImportingStore, runImport } = await setUpInvoiceImport();

const fields = buildInvoiceFields({ installments: THREE_INSTALLMENTS });
const buildAlteredXml = (overrides) => buildInvoiceXml({ ...fields, ...overrides });

const DELIVERED_XML = { summary: buildSummaryXml(fields), complete: buildInvoiceXml(fields) };
const ALTERED_XML = {
  'another total': buildAlteredXml({ total: '1900.00' }),
  'another issuer': buildAlteredXml({ issuerTaxId: UNRELATED_TAX_ID }),
  'another recipient': buildAlteredXml({ recipientTaxId: UNRELATED_TAX_ID }),
  'another direction': buildAlteredXml({ direction: 0 }),
};
const VOIDING_XML = {
  cancellation: buildEventXml(fields),
  'denied invoice': buildAlteredXml({ protocolCode: 302 }),
  'cancelled summary': DELIVERED_XML.summary.replace('<cSitNFe>1<', '<cSitNFe>3<'),
};

async function createFixture() {
  const importingStore = await createImportingStore();
  return {
    ...importingStore,
    getInvoice: async () => (await importingStore.getInvoices())[0],
    async deliverXml(xml) {
      importingStore.account.publishDocuments([xml]);
      await runImport({ afterMinutes: 61 });
    },
  };
}

/** Returns the invoice after SEFAZ's summary and `uploadedXml` have arrived in the order of `sources`. */
async function mergeWithSummary(uploadedXml, sources) {
  const { store, deliverXml, getInvoice } = await createFixture();
  for (const source of sources) {
    if (source === 'summary') await deliverXml(DELIVERED_XML.summary);
    else await uploadXml(owner, store, uploadedXml);
  }
  return getInvoice();
}

const convertInvoice = ({ id }) => owner.post(`/invoices/${id}/payables`, { category: 'Alimentos' });

function assertDeliveredValues({ status, totalCents, issuerTaxId, recipientTaxId, reviewReasons }, expectedStatus) {
  assert.deepEqual(
    [status, totalCents, issuerTaxId, recipientTaxId, reviewReasons],
    [expectedStatus, 90000, '45723174000110', '11222333000181', []],
  );
}

for (const [status, deliveredXml] of Object.entries(DELIVERED_XML)) {
  for (const [alteration, alteredXml] of Object.entries(ALTERED_XML)) {
    test(`SEFAZ's ${status} invoice prevails over an earlier upload with ${alteration}`, async () => {
      const { store, deliverXml, getInvoice } = await createFixture();
      await uploadXml(owner, store, alteredXml);

      await deliverXml(deliveredXml);

      assertDeliveredValues(await getInvoice(), status);
    });

    test(`an upload with ${alteration} is rejected after SEFAZ's ${status} invoice`, async () => {
      const { store, deliverXml } = await createFixture();
      await deliverXml(deliveredXml);

      await assert.rejects(uploadXml(owner, store, alteredXml), /409.*invoice_contradicts_sefaz/);
    });
  }
}

for (const sources of [
  ['upload', 'summary'],
  ['summary', 'upload'],
]) {
  test(`the order ${sources.join(', ')} gives the upload's instalments with SEFAZ's issuer name`, async () => {
    const uploadedXml = buildAlteredXml({ issuerName: 'Outro Nome' });

    const { status, installments, issuerName } = await mergeWithSummary(uploadedXml, sources);

    assert.deepEqual([status, installments.length, issuerName], ['complete', 3, 'Laticínios Serra Azul Ltda']);
  });

  test(`the order ${sources.join(', ')} keeps for review an upload whose vNFTot differs from its vNF`, async () => {
    const uploadedXml = DELIVERED_XML.complete.replace('</ICMSTot>', '</ICMSTot><vNFTot>950.00</vNFTot>');

    const { totalCents, reviewReasons } = await mergeWithSummary(uploadedXml, sources);

    assert.deepEqual([totalCents, reviewReasons], [95000, ['total_mismatch']]);
  });
}

test("an altered upload is rejected after a matching one has replaced SEFAZ's summary", async () => {
  const { store, deliverXml } = await createFixture();
  await deliverXml(DELIVERED_XML.summary);
  await uploadXml(owner, store, buildAlteredXml({ protocolCode: 0 }));

  await assert.rejects(uploadXml(owner, store, ALTERED_XML['another total']), /invoice_contradicts_sefaz/);
});

test("an upload does not keep the awareness event from releasing SEFAZ's XML", async () => {
  const { store, account, certificate, deliverXml, getInvoice } = await createFixture();
  await owner.put(`/invoice-certificates/${certificate.id}`, { isAwarenessEnabled: true });
  account.setFullXml(fields.accessKey, DELIVERED_XML.complete);
  await uploadXml(owner, store, buildAlteredXml({ installments: [['2026-03-03', '900.00']] }));

  await deliverXml(DELIVERED_XML.summary);
  await runImport({ afterMinutes: 61 });

  assert.equal((await getInvoice()).installments.length, 3);
});

test("SEFAZ's cancellation of an upload stays when its summary arrives", async () => {
  const { store, deliverXml, getInvoice } = await createFixture();
  await uploadXml(owner, store, DELIVERED_XML.complete);
  await deliverXml(buildEventXml(fields));

  await deliverXml(DELIVERED_XML.summary);

  assert.equal((await getInvoice()).status, 'cancelled');
});

for (const [description, voidingXml] of Object.entries(VOIDING_XML)) {
  test(`an uploaded ${description} is rejected after SEFAZ's authorized invoice`, async () => {
    const { store, deliverXml } = await createFixture();
    await deliverXml(DELIVERED_XML.summary);

    await assert.rejects(uploadXml(owner, store, voidingXml), /409.*invoice_cancellation_unconfirmed/);
  });

  test(`SEFAZ's authorized invoice prevails over an earlier uploaded ${description}`, async () => {
    const { store, deliverXml, getInvoice } = await createFixture();
    await uploadXml(owner, store, voidingXml);

    await deliverXml(DELIVERED_XML.complete);

    assert.equal((await getInvoice()).status, 'complete');
  });
}

test("SEFAZ's summary makes the payables of an invoice with an uploaded cancellation count again", async () => {
  const { store, deliverXml } = await createFixture();
  await convertInvoice(await uploadXml(owner, store, DELIVERED_XML.complete));
  await uploadXml(owner, store, VOIDING_XML.cancellation);

  await deliverXml(DELIVERED_XML.summary);

  assert.deepEqual(
    (await listPayables(owner, store)).map((entry) => entry.isInvoiceCancelled),
    [false, false, false],
  );
});

test('an upload of a cancellation that SEFAZ has delivered is accepted', async () => {
  const { store, deliverXml } = await createFixture();
  await deliverXml(DELIVERED_XML.complete);
  await deliverXml(VOIDING_XML.cancellation);

  assert.equal((await uploadXml(owner, store, VOIDING_XML.cancellation)).status, 'cancelled');
});

test('an invoice that was converted under an altered recipient is charged once, in its real store', async () => {
  const { company, store, deliverXml, getInvoice } = await createFixture();
  const branch = await createStore(owner, company, { name: 'Pinheiros', taxId: BRANCH_TAX_ID });
  const alteredXml = buildAlteredXml({ recipientTaxId: BRANCH_TAX_ID, installments: [['2026-03-03', '900.00']] });
  await convertInvoice(await uploadXml(owner, branch, alteredXml));

  await deliverXml(DELIVERED_XML.complete);
  await convertInvoice(await getInvoice());

  assert.deepEqual([(await listPayables(owner, store)).length, (await listPayables(owner, branch)).length], [3, 0]);
});
