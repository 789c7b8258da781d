import { createExportFileName } from './exportFileName';

test.each([
  [['Bay 2', 'faults', '2027-01-10'], 'Bay-2_faults_2027-01-10.csv'],
  [['Brücke Süd'], 'Brucke-Sud.csv'],
  [['../a/b: "c"?'], 'a-b-c.csv'],
  [['起重机', 'runs'], 'runs.csv'],
  [['起重机'], 'Hoistline.csv'],
  [['a'.repeat(300)], `${'a'.repeat(40)}.csv`],
])('%j becomes %p', (parts, expected) => {
  expect(createExportFileName(parts, 'csv')).toBe(expected);
});
