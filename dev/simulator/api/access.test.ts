import { testLogins } from '../../testLogins';
import { cranePresets } from '../index';
import { setUpSimulatorTests } from '../testClient';
import { commissionRequest } from '../testRequests';

const { connectToCrane } = setUpSimulatorTests();

async function enterWrongCodes(authenticate, count, serial) {
  const refusals = [];
  for (let attempt = 0; attempt < count; attempt++) {
    refusals.push((await authenticate('0000', serial)).body.code);
  }
  return refusals;
}

test('the fifth wrong code locks the module', async () => {
  const { authenticate } = await connectToCrane();
  expect(await enterWrongCodes(authenticate, 5)).toEqual([
    ...Array(4).fill('INVALID_ACCESS_CODE'),
    'LOCKED_OUT',
  ]);
});

test('a lockout refuses the right code for 60 s', async () => {
  const { authenticate, clock } = await connectToCrane();
  await enterWrongCodes(authenticate, 5);
  clock.advanceBy(45_000);
  expect((await authenticate(testLogins.operatorCode)).body).toMatchObject({
    code: 'LOCKED_OUT',
    retryAfterS: 15,
  });
  clock.advanceBy(15_000);
  expect((await authenticate(testLogins.operatorCode)).body.role).toBe('operator');
});

test('a serial mismatch does not count as a wrong code', async () => {
  const { authenticate } = await connectToCrane();
  expect(await enterWrongCodes(authenticate, 5, 'OTHER')).toEqual(Array(5).fill('SERIAL_MISMATCH'));
  expect((await authenticate(testLogins.technicianCode)).body.role).toBe('technician');
});

test('a power cycle ends every token', async () => {
  const { crane, link, sendRequest } = await connectToCrane();
  crane.powerOff();
  crane.powerOn();
  link.joinNetwork(crane.getWifi());
  expect((await sendRequest('GET', '/usage')).body.code).toBe('INVALID_TOKEN');
});

test('changing one access code keeps the other', async () => {
  const { crane, sendRequest } = await connectToCrane();
  await sendRequest('PUT', '/access-codes', { technicianCode: '7002' });
  expect(crane.getAccessCodes()).toEqual({
    operatorCode: testLogins.operatorCode,
    technicianCode: '7002',
  });
});

test('the factory button restores the network and the codes, and keeps the records', async () => {
  const { crane, sendRequest } = await connectToCrane(cranePresets.uncommissioned);
  await sendRequest('POST', '/commission', commissionRequest);
  crane.restoreFactoryAccess();
  expect({
    ...crane.getStatus(),
    ...crane.getAccessCodes(),
    wifiPassword: crane.getWifi().password,
  }).toMatchObject({
    ...testLogins,
    ssid: 'CRANE-4107',
    installDate: '2027-01-12',
  });
});

describe('commissioning', () => {
  test('applies every part of the request', async () => {
    const { crane, sendRequest } = await connectToCrane(cranePresets.uncommissioned);
    await sendRequest('POST', '/commission', commissionRequest);
    expect({
      ...crane.getStatus(),
      wifi: crane.getWifi(),
      accessCodes: crane.getAccessCodes(),
      duty: crane.getDuty().duty,
    }).toMatchObject({
      ...commissionRequest,
      commissioned: true,
    });
  });

  test.each([
    [
      'a factory code',
      { accessCodes: { operatorCode: testLogins.technicianCode, technicianCode: '7002' } },
      'FACTORY_ACCESS_CODE',
    ],
    [
      'equal codes',
      { accessCodes: { operatorCode: '7002', technicianCode: '7002' } },
      'INVALID_REQUEST',
    ],
    [
      'an SSID over 32 bytes',
      { wifi: { ssid: 'ü'.repeat(17), password: 'new password' } },
      'INVALID_REQUEST',
    ],
    ['30 February', { installDate: '2026-02-30' }, 'INVALID_REQUEST'],
  ])('with %s changes nothing', async (_, change, expectedCode) => {
    const { crane, link, sendRequest } = await connectToCrane(cranePresets.uncommissioned);
    const readState = () => [
      crane.getStatus(),
      crane.getAccessCodes(),
      crane.getDuty(),
      link.getJoinedCrane()?.serial,
    ];
    const initialState = readState();
    const response = await sendRequest('POST', '/commission', { ...commissionRequest, ...change });
    expect(response.body.code).toBe(expectedCode);
    expect(readState()).toEqual(initialState);
  });

  test('is refused by a commissioned module', async () => {
    const { sendRequest } = await connectToCrane();
    expect((await sendRequest('POST', '/commission', commissionRequest)).body.code).toBe(
      'REVISION_CONFLICT',
    );
  });
});
