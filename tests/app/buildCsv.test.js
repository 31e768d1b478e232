import buildCsv from '../../src/exporters/buildCsv';

const buildLine = (cells) => buildCsv([cells]).slice(1);

test('buildCsv writes a byte order mark, semicolons and CRLF', () => {
  const rows = [
    ['Loja', 'Descrição'],
    ['Centro', null],
  ];

  expect(buildCsv(rows)).toBe('\ufeffLoja;Descrição\r\nCentro;');
});

test('buildCsv writes numbers, negative ones included, unquoted with a decimal comma', () => {
  expect(buildLine([1234.56, -18.5, -3, 0])).toBe('1234,56;-18,5;-3;0');
});

test('buildCsv quotes text with a semicolon, a quote or a line break', () => {
  expect(buildLine(['a;b', 'tubo 1/2"', 'a\nb'])).toBe('"a;b";"tubo 1/2""";"a\nb"');
});

test.each(['=1+1', '+55 11', '-2+3', '@SUM(A1)', ' =1+1', '\t=1+1', '=1+1\nnote', '-1\n+1'])(
  'buildCsv keeps %j from being evaluated as a formula',
  (text) => {
    expect(buildLine([text])).toBe(`"'${text}"`);
  },
);
