import { randomUUID } from 'node:crypto';
import { addDays, addMonths, getLocalDate, getMonth } from '@prumo/domain/time';

// Each row is [category, description, typical amountCents, days of the month on which it is due].
const MONTHLY_ENTRIES = {
  receivable: [
    ['Vendas no salão', 'Repasse dos cartões', 2_184_000, [2, 9, 16, 23]],
    ['Vendas no salão', 'Pix e dinheiro da quinzena', 1_236_000, [1, 15]],
    ['Delivery', 'Repasse do aplicativo de entregas', 1_342_000, [4, 18]],
  ],
  payable: [
    ['Salários e encargos', 'Folha de pagamento', 3_860_000, [5]],
    ['Aluguel', 'Aluguel e condomínio', 1_250_000, [10]],
    ['Alimentos', 'Frigorífico Boi Dourado', 1_128_000, [6, 21]],
    ['Alimentos', 'Hortifrúti Vale Verde', 476_000, [3, 13, 24]],
    ['Bebidas', 'Distribuidora Serra Azul', 894_000, [17]],
    ['Água, luz e gás', 'Conta de energia', 438_000, [12]],
    ['Impostos', 'Simples Nacional', 1_172_000, [20]],
  ],
};
const STORE_SCALES = [1, 0.82, 0.64];

/** Creates an entry in `store` as `person`, an API client. By default it is an unpaid payable of R$ 500,00. */
export function createEntry(person, store, fields = {}) {
  return person.post('/finance/entries', {
    id: randomUUID(),
    storeId: store.id,
    kind: 'payable',
    category: 'Aluguel',
    description: 'Aluguel do salão',
    amountCents: 50_000,
    dueDate: '2026-03-10',
    ...fields,
  });
}

/** Returns a factor between 0.94 and 1.06 that depends only on `date`. */
function getVariation(date) {
  return 1 + 0.06 * Math.sin(Number(date.replaceAll('-', '')));
}

function buildMonthlyEntries(month, today) {
  return Object.entries(MONTHLY_ENTRIES).flatMap(([kind, rows]) =>
    rows.flatMap(([category, description, typicalCents, days]) =>
      days.map((day) => {
        const dueDate = addDays(`${month}-01`, day - 1);
        const amountCents = category === 'Aluguel' ? typicalCents : typicalCents * getVariation(dueDate);
        return { kind, category, description, amountCents, dueDate, paidAt: dueDate < today ? dueDate : null };
      }),
    ),
  );
}

function buildUnpaidEntries(today) {
  return [
    ['payable', 'Manutenção', 'Conserto da câmara fria', 185_000, -2],
    ['payable', 'Embalagens', 'Embalagens para entrega', 96_400, 0],
    ['receivable', 'Eventos', 'Almoço da Construtora Horizonte', 420_000, -3],
  ].map(([kind, category, description, amountCents, dayOffset]) => ({
    kind,
    category,
    description,
    amountCents,
    dueDate: addDays(today, dayOffset),
  }));
}

/** Gives each store entries for last month, this month and next, with two of them overdue. */
export async function loadDemoFinance({ owner, stores, clock, now }) {
  clock.setTime(now);
  await Promise.all(
    stores.map(async (store, storeIndex) => {
      const today = getLocalDate(now, store.timezone);
      const months = [-1, 0, 1].map((monthOffset) => addMonths(getMonth(today), monthOffset));
      const entries = [...months.flatMap((month) => buildMonthlyEntries(month, today)), ...buildUnpaidEntries(today)];
      for (const entry of entries) {
        const amountCents = Math.round(entry.amountCents * STORE_SCALES[storeIndex]);
        await createEntry(owner, store, { ...entry, amountCents });
      }
    }),
  );
}
