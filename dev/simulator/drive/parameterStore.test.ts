import { setUpSimulatorTests } from '../testClient';

const { connectToCrane } = setUpSimulatorTests();

async function connectWriter(options) {
  const { crane, sendRequest } = await connectToCrane(options);
  async function writeParameter(code, value, expectedValue = crane.getParameterValue(code)) {
    const response = await sendRequest('PUT', `/params/${code}`, { value, expectedValue });
    return response.body?.code ?? 'stored';
  }
  return { crane, writeParameter };
}

test.each([
  ['B05-01', 25.5, 'stored'],
  ['B05-01', 0.1 + 0.2, 'stored'],
  ['H03-04', -99.9, 'stored'],
  ['B05-01', 25.6, 'OUT_OF_RANGE'],
  ['B05-01', 2.55, 'OUT_OF_RANGE'],
  ['E02-04', 5, 'OUT_OF_RANGE'],
  ['A01-02', 1, 'OUT_OF_RANGE'],
  ['B03-01', 0, 'READ_ONLY'],
  ['E02-03', 31, 'PARAMETER_CONFLICT'],
  ['E02-01', 12.4, 'PARAMETER_CONFLICT'],
  ['E01-06', 60.01, 'PARAMETER_CONFLICT'],
  ['B02-02', 100, 'stored'],
  ['B02-02', 100.1, 'PARAMETER_CONFLICT'],
])('writing %s = %d gives %s', async (code, value, expectedResult) => {
  const { crane, writeParameter } = await connectWriter();
  const oldValue = crane.getParameterValue(code);
  expect(await writeParameter(code, value)).toBe(expectedResult);
  expect(crane.getParameterValue(code)).toBeCloseTo(
    expectedResult === 'stored' ? value : oldValue,
    6,
  );
});

test('a stale expectedValue is refused', async () => {
  const { writeParameter } = await connectWriter();
  expect(await writeParameter('B05-01', 4, 4.9)).toBe('VALUE_CHANGED');
});

test('a running drive refuses only the parameters that forbid it', async () => {
  const { crane, writeParameter } = await connectWriter();
  crane.startRun();
  expect(await writeParameter('B05-08', 2)).toBe('DRIVE_RUNNING');
  expect(await writeParameter('B05-01', 2)).toBe('stored');
});

test('A01-03 = 2 also sets the stopping method', async () => {
  const { crane, writeParameter } = await connectWriter();
  await writeParameter('A01-03', 2);
  expect(crane.getParameterValue('B03-03')).toBe(6);
});

test('a substituted value replaces one write', async () => {
  const { crane, writeParameter } = await connectWriter();
  crane.substituteNextWrite('B05-01', 9);
  await writeParameter('B05-01', 4);
  expect(crane.getParameterValue('B05-01')).toBe(9);
  await writeParameter('B05-01', 4);
  expect(crane.getParameterValue('B05-01')).toBe(4);
});

test.each(['HV4-4031', 'HV4-4014'])(
  'every writable default of %s is a valid value',
  async (driveModel) => {
    const { crane, writeParameter } = await connectWriter({ driveModel });
    for (const { code, value } of crane.getParameters().filter(({ isReadOnly }) => !isReadOnly)) {
      expect([code, await writeParameter(code, value)]).toEqual([code, 'stored']);
    }
  },
);
