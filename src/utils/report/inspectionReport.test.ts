import { createInspectionReport } from './inspectionReport';

const module = {
  craneName: 'Bay 2',
  serial: 'S1',
  driveModel: 'HV4',
  firmware: '4.12',
  installDate: null,
};
const content = {
  date: '2027-01-10',
  type: 'daily',
  inspector: 'AB',
  items: [{ label: 'Controls', result: 'pass' }],
  notes: 'First version',
  nextDue: null,
};

function renderReport(inspectionOverrides, moduleOverrides = {}) {
  const context = {
    module: { ...module, ...moduleOverrides },
    unitSystem: 'metric',
    createdAtMs: 0,
  };
  const inspection = { ...content, syncState: 'stored', conflict: null, ...inspectionOverrides };
  return createInspectionReport(context, [inspection]).html;
}

it('escapes markup in the notes, the item labels, the initials and the crane name', () => {
  const text = '<b>&';
  const markup = renderReport(
    { notes: text, inspector: text, items: [{ label: text, result: 'fail' }] },
    { craneName: text },
  );

  expect(markup).not.toContain('<b>');
  // The crane name is in the document's title and in its heading.
  expect(markup.match(/&lt;b&gt;&amp;/g)).toHaveLength(5);
});

it('marks a record that the crane does not hold yet', () => {
  expect(renderReport({ syncState: 'pending' })).toContain('Not yet stored on the crane');
});

it('prints both versions of a record in conflict', () => {
  const conflict = { local: content, remote: { ...content, notes: 'Second version' } };

  expect(renderReport({ syncState: 'failed', conflict })).toMatch(/First version.*Second version/s);
});
