import { createI18n } from '../../src/locales';

test.each([
  [0, '0 etiquetas'],
  [1, '1 etiqueta'],
  [2, '2 etiquetas'],
])('a Portuguese count of %i reads "%s"', (count, expectedText) => {
  expect(createI18n().t('labels.copyCount', { count })).toBe(expectedText);
});

test('a Portuguese text with its own zero form keeps it', () => {
  expect(createI18n().t('shopping.itemCount', { count: 0 })).toBe('Nenhum item');
});
