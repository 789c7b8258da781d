import fc from 'fast-check';
import Papa from 'papaparse';

import { unescapeCsvText, writeCsv } from './csv';

test('a file has a byte order mark and CRLF line endings', () => {
  expect(writeCsv([['Name', 'Hoist A'], [], ['a', null, 1]])).toBe(
    '\ufeffName,Hoist A\r\n\r\na,,1\r\n',
  );
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1'])('the text %p is escaped', (text) => {
  expect(writeCsv([[text]])).toBe(`\ufeff'${text}\r\n`);
});

test('negative numbers stay numbers', () => {
  expect(writeCsv([[-2.5, { value: -35, decimals: 2 }]])).toBe('\ufeff-2.5,-35.00\r\n');
});

test('text with a semicolon is quoted', () => {
  expect(writeCsv([['a;=1']])).toBe('\ufeff"a;=1"\r\n');
});

test('any text survives export and import', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'\'"=+-@,; \t\r\naé') });
  fc.assert(
    fc.property(texts, (text) => {
      const { data } = Papa.parse(writeCsv([['Name', text]]), { delimiter: ',', newline: '\r\n' });
      expect(unescapeCsvText(data[0][1])).toBe(text);
    }),
    { seed: 1, numRuns: 500 },
  );
});
