import { testLogins } from '../../testLogins';
import { setUpSimulatorTests } from '../testClient';

const { connectToCrane } = setUpSimulatorTests();

async function connectKeypad(accessCode) {
  const { clock, crane, sendRequest } = await connectToCrane({}, accessCode);
  const pressKey = async (key, expectedDisplay = crane.getKeypad().displayId) =>
    (await sendRequest('POST', '/keypad', { key, expectedDisplay })).body;
  const pressKeys = (...keys) => keys.map(crane.pressKey).at(-1);

  function selectParameter(code) {
    pressKeys('down', 'enter');
    while (!crane.getKeypad().lines[1].includes(code.slice(0, 3))) pressKeys('down');
    pressKeys('enter');
    while (!crane.getKeypad().lines[1].startsWith(code)) pressKeys('down');
  }
  return { clock, crane, pressKey, pressKeys, selectParameter };
}

test('the cursor skips the decimal point and edits its digit', async () => {
  const { pressKeys, selectParameter } = await connectKeypad();
  selectParameter('B01-01');
  expect(pressKeys('enter', 'left', 'left', 'up')).toMatchObject({
    lines: ['Speed 1         ', 'B01-01 016.00 Hz'],
    cursor: { row: 1, column: 9 },
  });
});

test('a negative value shows its sign', async () => {
  const { pressKeys, selectParameter } = await connectKeypad();
  selectParameter('H03-04');
  expect(pressKeys('enter', 'down').lines[1]).toBe('H03-04 -000.1 % ');
});

test('pendingWrite announces what enter stores', async () => {
  const { crane, pressKey, pressKeys, selectParameter } = await connectKeypad();
  selectParameter('B05-02');
  expect(pressKeys('enter', 'up').pendingWrite).toMatchObject({
    code: 'B05-02',
    oldValue: 3,
    newValue: 3.1,
    isSafetyRelevant: true,
  });
  expect((await pressKey('enter')).pendingWrite).toBeNull();
  expect(crane.getParameterValue('B05-02')).toBe(3.1);
});

test('an enumeration steps through its options only', async () => {
  const { pressKeys, selectParameter } = await connectKeypad();
  selectParameter('A01-02');
  expect(pressKeys('enter', 'up').lines).toEqual(['Open-loop vector', 'A01-02 2        ']);
});

test('escape discards the edit', async () => {
  const { crane, pressKeys, selectParameter } = await connectKeypad();
  selectParameter('B01-01');
  pressKeys('enter', 'up', 'escape');
  expect(crane.getParameterValue('B01-01')).toBe(15);
});

test('a resent press is refused', async () => {
  const { crane, pressKey } = await connectKeypad();
  const { displayId } = crane.getKeypad();
  await pressKey('down', displayId);
  expect((await pressKey('down', displayId)).code).toBe('DISPLAY_CHANGED');
});

test('enter is refused when the old value has changed since the display was read', async () => {
  const { crane, pressKey, pressKeys, selectParameter } = await connectKeypad();
  selectParameter('B05-02');
  const { displayId } = pressKeys('enter', 'up');
  crane.setParameter('B05-02', 8);
  expect((await pressKey('enter', displayId)).code).toBe('DISPLAY_CHANGED');
});

test('a live reading changes the lines and keeps the displayId', async () => {
  const { clock, crane, pressKeys } = await connectKeypad();
  const { displayId } = pressKeys('enter');
  crane.startRun();
  clock.advanceBy(10_000);
  expect(crane.getKeypad()).toMatchObject({
    displayId,
    lines: ['Output frequency', '60.0 Hz         '],
  });
});

test('an operator cannot store a value', async () => {
  const { crane, pressKey, pressKeys, selectParameter } = await connectKeypad(
    testLogins.operatorCode,
  );
  selectParameter('B01-01');
  const display = pressKeys('enter', 'up');
  expect((await pressKey('enter')).code).toBe('FORBIDDEN');
  expect(crane.getKeypad()).toEqual(display);
});

test('a running drive refuses a stopped-only value', async () => {
  const { crane, pressKey, pressKeys, selectParameter } = await connectKeypad();
  selectParameter('B05-08');
  pressKeys('enter', 'up');
  crane.startRun();
  expect((await pressKey('enter')).code).toBe('DRIVE_RUNNING');
});

test('a read-only parameter opens no editor', async () => {
  const { pressKey, selectParameter } = await connectKeypad();
  selectParameter('B03-01');
  expect((await pressKey('enter')).code).toBe('READ_ONLY');
});
