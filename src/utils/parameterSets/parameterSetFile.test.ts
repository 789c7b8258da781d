import fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import expected from '../../../test/fixtures/parameterSets/expected.json';
import { hasErrorCode } from '../appError';
import { describeError } from '../errorText';
import { parseParameterSetFile, writeParameterSetFile } from './parameterSetFile';

const fixtureDirectory = path.join(__dirname, '../../../test/fixtures/parameterSets');
const readFixture = (name) => new Uint8Array(readFileSync(path.join(fixtureDirectory, name)));
const cleanText = readFileSync(path.join(fixtureDirectory, 'valid/clean.csv'), 'utf8');
const parseText = (text) => parseParameterSetFile(new Uint8Array(Buffer.from(text)));
const propertyOptions = { seed: 4, numRuns: 300 };

function getFileProblem(content) {
  try {
    parseParameterSetFile(new Uint8Array(Buffer.from(content)));
  } catch (error) {
    if (!hasErrorCode(error, 'INVALID_FILE')) throw error;
    return describeError(error);
  }
  return null;
}

const mapCells = (transform, delimiter = ',') =>
  cleanText
    .slice(1)
    .split('\r\n')
    .map((line) => transform([...line.split(','), '', '', ''].slice(0, 4)).join(delimiter))
    .join('\r\n');

describe('reading a set file', () => {
  it.each(readdirSync(path.join(fixtureDirectory, 'valid')))('reads %s', (name) => {
    expect(parseParameterSetFile(readFixture(`valid/${name}`))).toEqual({
      ...expected,
      name: 'Hoist A',
      firmware: '4.12',
      sourceSerial: null,
      createdAt: '2027-01-10T14:32:08Z',
    });
  });

  it.each([
    ['conflicting-duplicate', /^Line 15: B01-02 has two values: 60 here and 35.5 on line 9/],
    ['empty-value', /^Line 9: The value of B01-02 is empty/],
    ['grouped-thousands', /^Line 12: .*grouped thousands/],
    ['missing-drive-model', /^Line 7: The drive model is missing/],
    ['truncated', /^Line 6: The parameter count is “6”, but the file has 4/],
    ['unquoted-decimal-comma', /^Line 9: “35,50” has a decimal comma/],
  ])('refuses %s with its line and cause', (name, problem) => {
    expect(getFileProblem(readFixture(`invalid/${name}.csv`))).toMatch(problem);
  });

  it.each([
    ['CR line endings', cleanText.replaceAll('\r\n', '\r')],
    ['mixed line endings', cleanText.replace('Hz\r\n', 'Hz\n')],
    ['a sep line', `sep=|\n${mapCells((cells) => cells, '|')}`],
    ['a title with other delimiters', `Bay 2; rope; changed\n${cleanText.slice(1)}`],
    ['every cell quoted', mapCells((cells) => cells.map((cell) => `"${cell}"`))],
    ['spaces around quotes', mapCells((cells) => cells.map((cell) => ` "${cell}" `))],
    ['reversed columns', mapCells((cells) => cells.reverse())],
    ['an inserted column', mapCells(([first, ...others]) => [first, '', ...others])],
    ['quoted decimal commas', cleanText.replace(/(-?\d+)\.(\d+),/g, '"$1,$2",')],
    ['a version saved as a number', mapCells((cells) => cells, ';').replaceAll('.', ',')],
    ['a typographic minus', cleanText.replace('-2.5', '−2.5')],
    ['a note below the table', `${cleanText}\r\nChecked by RK on 3 May\r\n`],
    ['a repeated header', cleanText.replace('F01-01', 'Code,Name,Value,Unit\r\nF01-01')],
    ['no final line ending', cleanText.trimEnd()],
  ])('reads a file with %s like the clean one', (_variant, text) => {
    expect(parseText(text)).toEqual(parseText(cleanText));
  });

  it.each([
    ['comma', 'B01-02,1.024', 1.024],
    ['semicolon', 'B01-02;1,024', 1.024],
    ['tab, with decimal commas', 'B01-02\t1,024\nB01-03\t2,5', 1.024],
    ['tab, with decimal points', 'B01-02\t1.024\nB01-03\t2.5', 1.024],
    ['semicolon, after a leading zero', 'B01-02;0.403', 0.403],
  ])('reads three decimals in a file separated by %s', (_variant, rows, value) => {
    const delimiter = rows[6];
    const { values } = parseText(`Drive model${delimiter}M\nCode${delimiter}Value\n${rows}`);
    expect(values[0].value).toBe(value);
  });

  it.each([
    ['semicolon', 'B01-02;1.024'],
    ['tab, without another decimal', 'B01-02\t1,024\nB01-03\t25'],
    ['tab, with the other separator', 'B01-02\t1,024\nB01-03\t2.5'],
    ['tab, with both separators', 'B01-02\t1,024\nB01-03\t2.5\nB01-04\t2,5'],
  ])('refuses possible thousands in a file separated by %s', (_variant, rows) => {
    const delimiter = rows[6];
    expect(getFileProblem(`Drive model${delimiter}M\nCode${delimiter}Value\n${rows}`)).toMatch(
      /^Line 3: .*grouped thousands/,
    );
  });

  it.each(['35.5 Hz', '1e3', '0x10', 'Infinity', '#VALUE!', '"1,234.5"', '1 024', '=1+1', '-'])(
    'refuses the value %s as not a number',
    (value) =>
      expect(getFileProblem(cleanText.replace('35.50', value))).toMatch(/^Line 9: .*not a number/),
  );

  it.each([
    ['an exponent', cleanText.replace('1024', '1.02E+03'), /^Line 12: .*without an exponent/],
    ['a mistyped code', cleanText.replace('B05-01', 'B05-O1'), /^Line 10: .*not a parameter code/],
    ['a value without a code', cleanText.replace('B05-01', ''), /^Line 10: The code is empty/],
    ['a row with another delimiter', `${cleanText}B01-03;Speed 3;50`, /^Line 15: /],
    [
      'a comma that shifts the cells',
      cleanText.replace('Speed 2', 'Speed, 2'),
      /^Line 9: .*more cells/,
    ],
    ['an open quote', cleanText.replace('Speed 2', '"Speed 2'), /^Line 9: A quotation mark/],
    [
      'a cut inside the last value',
      cleanText.slice(0, cleanText.lastIndexOf('95') + 1),
      /^Line 14: .*ends in the middle/,
    ],
    ['two Value columns', cleanText.replace('Unit', 'Value'), /^Line 8: .*more than one/],
    ['two drive models', cleanText.replace('Firmware', 'Drive model'), /^Line 4: .*two different/],
    ['a newer format', cleanText.replace('set 1', 'set 2'), /^Line 1: .*newer format 2/],
    ['a newer format without the columns', 'Format,Hoistline parameter set 3\n', /newer format 3/],
    ['no values', 'Drive model,M\nCode,Value\n', /^Line 2: The table has no values/],
    ['no content', '', /The file is empty/],
    ['another table', 'Time,Code,Name\n1,oV,Overvoltage', /not a parameter set file/],
    ['an xlsx workbook', [0x50, 0x4b, 0x03, 0x04, 0x14], /Save it as CSV/],
    ['an xls workbook', [0xd0, 0xcf, 0x11, 0xe0, 0xa1], /Save it as CSV/],
    ['more than 2 MB', cleanText.padEnd(2_000_001), /larger than 2 MB/],
    ['more than 20000 rows', cleanText + 'B01-02,,35.5\n'.repeat(20_000), /more than 20000 rows/],
  ])('refuses a file with %s', (_variant, content, problem) => {
    expect(getFileProblem(content)).toMatch(problem);
  });

  it('counts the lines inside a quoted cell', () => {
    const text = cleanText.replace('Speed 2', '"Speed\n2"').replace(',0.5,', ',,');
    expect(getFileProblem(text)).toMatch(/^Line 11: /);
  });

  it('refuses arbitrary bytes with a file problem', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 400 }), (bytes) => getFileProblem(bytes) !== null),
      propertyOptions,
    );
  });

  it('gives finite values or a file problem for a file with damaged bytes', () => {
    const clean = readFixture('valid/clean.csv');
    const edits = fc.array(fc.tuple(fc.nat(clean.length - 1), fc.nat(255)), { maxLength: 4 });
    fc.assert(
      fc.property(edits, (byteEdits) => {
        const bytes = clean.slice();
        for (const [index, byte] of byteEdits) bytes[index] = byte;
        return (
          getFileProblem(bytes) !== null ||
          parseParameterSetFile(bytes).values.every(({ value }) => Number.isFinite(value))
        );
      }),
      propertyOptions,
    );
  });

  it('never reads other values from a file that is cut at any byte', () => {
    const clean = readFixture('valid/clean.csv');
    const readablePrefixes = [...clean.keys()]
      .map((length) => clean.slice(0, length))
      .filter((bytes) => getFileProblem(bytes) === null);
    for (const bytes of readablePrefixes) {
      expect(parseParameterSetFile(bytes).values).toEqual(expected.values);
    }
    expect(readablePrefixes.length).toBeGreaterThan(0);
  });
});

describe('writing a set file', () => {
  const set = {
    name: 'Hoist A',
    driveModel: 'HV4-4031',
    firmware: '4.12',
    sourceSerial: '5A17-20931',
    createdAt: '2027-01-10T14:32:08.000Z',
    values: [
      { code: 'B01-02', value: 35 },
      { code: 'H03-04', value: -2.5 },
    ],
  };

  it('writes format 1 with the names, units and decimals that are known', () => {
    const definitions = [{ code: 'B01-02', name: 'Speed 2', unit: 'Hz', decimals: 2 }];
    expect(writeParameterSetFile(set, definitions).split('\r\n')).toEqual([
      '\uFEFFFormat,Hoistline parameter set 1',
      'Name,Hoist A',
      'Drive model,HV4-4031',
      'Firmware,4.12',
      'Module serial,5A17-20931',
      'Created,2027-01-10T14:32:08Z',
      'Parameter count,2',
      '',
      'Code,Name,Value,Unit',
      'B01-02,Speed 2,35.00,Hz',
      'H03-04,,-2.5,',
      '',
    ]);
  });

  it('escapes a name that a spreadsheet would run', () => {
    expect(writeParameterSetFile({ ...set, name: '=1+1' }, [])).toContain("Name,'=1+1");
  });

  it.each([
    '=SUM(A1)',
    "'=1",
    '"A", B; C',
    'Firmware',
    'Code,Value',
    'a;Code;Value;b',
    'Kran Süd 🏗',
  ])('keeps the name %s through an import', (name) =>
    expect(parseText(writeParameterSetFile({ ...set, name }, [])).name).toBe(name),
  );

  it('keeps any name and values through an import', () => {
    const names = fc
      .string({ unit: 'grapheme', maxLength: 40 })
      .map((name) => name.trim())
      .filter(Boolean);
    const numbers = fc
      .tuple(fc.integer(), fc.nat(9))
      .map(([digits, decimals]) => digits / 10 ** decimals);
    fc.assert(
      fc.property(names, fc.array(numbers, { minLength: 1 }), (name, numberList) => {
        const values = numberList.map((value, index) => ({ code: `B01-${index + 10}`, value }));
        expect(parseText(writeParameterSetFile({ ...set, name, values }, []))).toMatchObject({
          name,
          values,
        });
      }),
      propertyOptions,
    );
  });
});
