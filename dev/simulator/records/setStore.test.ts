import { setUpSimulatorTests } from '../testClient';
import { parameterSetWrite } from '../testRequests';

const { connectToCrane } = setUpSimulatorTests();

const sets = [{ ...parameterSetWrite, id: 'a' }];

test('a duplicate name is refused, whatever its case', async () => {
  const { crane, sendRequest } = await connectToCrane({ sets });
  expect(
    (await sendRequest('PUT', '/sets/b', { ...parameterSetWrite, name: 'HOIST a ' })).body.code,
  ).toBe('DUPLICATE_NAME');
  expect(crane.getSets()).toEqual(sets);
});

test('the list shows a rename', async () => {
  const { sendRequest } = await connectToCrane({ sets });
  await sendRequest('PUT', '/sets/a', { ...parameterSetWrite, name: 'Hoist B' });
  const [summary] = (await sendRequest('GET', '/sets')).body.sets;
  expect(summary).toMatchObject({ id: 'a', name: 'Hoist B', valueCount: 1 });
});

test('the list holds no values', async () => {
  const { sendRequest } = await connectToCrane({ sets });
  const [summary] = (await sendRequest('GET', '/sets')).body.sets;
  expect(summary).not.toHaveProperty('values');
});

test('the backup of an incomplete write can be deleted only once the flag is cleared', async () => {
  const incompleteWrite = {
    setName: 'Hoist B',
    backupSetId: 'a',
    startedAt: '2027-01-13T14:00:00Z',
  };
  const { crane, sendRequest } = await connectToCrane({ sets, incompleteWrite });
  expect((await sendRequest('DELETE', '/sets/a')).body.code).toBe('READ_ONLY');
  await sendRequest('PATCH', '/settings', { incompleteWrite: null });
  await sendRequest('DELETE', '/sets/a');
  expect(crane.getSets()).toEqual([]);
});
