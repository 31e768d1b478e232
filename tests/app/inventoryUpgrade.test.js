import converter from '../../src/database/upgrade/inventory';

const ITEM = {
  id: 'item',
  storeId: 'store',
  summary: { name: 'Semana' },
  dependsOn: [],
  createdAt: '2026-03-02T10:00:00Z',
};

function buildLists(recordsByListKey = {}) {
  const listEntries = (pattern) =>
    Object.entries(recordsByListKey)
      .filter(([listKey]) => pattern.test(listKey))
      .map(([listKey, record]) => ({ listKey, record }));
  return { listEntries, listRecords: (pattern) => listEntries(pattern).map(({ record }) => record) };
}

test('a queued shopping list becomes edits of only the lines that the user changed', () => {
  const buildLines = (quantities) => Object.entries(quantities).map(([productId, qty]) => ({ productId, qty }));
  const buildShoppingLists = (lines) => buildLists({ '/shopping-lists?store=store': { id: 'list', lines } });
  const lines = buildLines({ rice: 6, beans: 9 });
  const item = {
    ...ITEM,
    recordId: 'list',
    request: { path: '/shopping-lists/list', body: { status: 'open', lines } },
  };

  const operations = converter.convertItem(
    item,
    buildShoppingLists(lines),
    buildShoppingLists(buildLines({ rice: 6, beans: 2, salt: 1 })),
  );

  expect(operations.map(({ payload: { line, base } }) => [line.productId, base.qty, line.qty])).toEqual([
    ['beans', 2, 9],
    ['salt', 1, 0],
  ]);
});

test("a count that lost to a colleague's is sent again as quantities, without its submission", () => {
  const request = { body: { storeId: 'store', weekStart: '2026-03-02', lines: [{ productId: 'rice', qty: 7 }] } };
  const item = { ...ITEM, kind: 'inventoryCount', request, error: { code: 'count_already_submitted' } };

  expect(converter.convertItem(item, buildLists())).toMatchObject([
    { type: 'inventoryCount/addLines', status: 'waiting', payload: { lines: [{ productId: 'rice', qty: 7 }] } },
  ]);
});

test('a draft is kept when its product is not on the device', () => {
  const lists = buildLists({ 'countDraft/store/2026-03-02': { id: 'rice', text: '4,5' } });

  expect(converter.convertLists(lists).localRecords).toMatchObject([
    ['countDraft', { productId: 'rice', text: '4,5' }],
  ]);
});
