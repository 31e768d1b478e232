import computeChanges from '../../src/state/records/computeChanges';

const buildStoredRecords = () => ({ note: new Map() });

function buildOperation(id, text, status = 'waiting') {
  const applyOperation = jest.fn((records, { payload }) => records.put('note', payload));
  return { status, payload: { id, text }, definition: { applyOperation } };
}

const listTexts = (changesByType) => [...changesByType.note.values()].map(({ text }) => text);

test('an appended operation is applied without applying the earlier ones again', () => {
  const [storedByType, first] = [buildStoredRecords(), buildOperation('1', 'a')];
  computeChanges(storedByType, [first]);

  const changes = computeChanges(storedByType, [first, buildOperation('2', 'b')]);

  expect(listTexts(changes)).toEqual(['a', 'b']);
  expect(first.definition.applyOperation).toHaveBeenCalledTimes(1);
});

test('an appended operation leaves the earlier result unchanged', () => {
  const [storedByType, first] = [buildStoredRecords(), buildOperation('1', 'a')];
  const earlierChanges = computeChanges(storedByType, [first]);

  computeChanges(storedByType, [first, buildOperation('1', 'b')]);

  expect(listTexts(earlierChanges)).toEqual(['a']);
});

test('a removed operation leaves no result', () => {
  const [storedByType, second] = [buildStoredRecords(), buildOperation('2', 'b')];
  computeChanges(storedByType, [buildOperation('1', 'a'), second]);

  expect(listTexts(computeChanges(storedByType, [second]))).toEqual(['b']);
});

test('completing a held operation does not apply the earlier ones again', () => {
  const [storedByType, first] = [buildStoredRecords(), buildOperation('1', 'a')];
  computeChanges(storedByType, [first, buildOperation('2', 'b', 'held')]);

  const changes = computeChanges(storedByType, [first, buildOperation('2', 'c')]);

  expect(listTexts(changes)).toEqual(['a', 'c']);
  expect(first.definition.applyOperation).toHaveBeenCalledTimes(1);
});
