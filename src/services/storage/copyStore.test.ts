import * as v from 'valibot';

import { startSite } from '../../../test/support/startSite';

const countKind = { name: 'count', version: 1, schema: v.number() };
const firstCopy = { value: 1, copiedAtMs: 10 };

async function startWithCopy() {
  const { phone } = await startSite();
  const { copies, adapters } = phone.app.services;
  await copies.write('data', countKind, firstCopy);
  return { copies, files: adapters.files, device: phone.device };
}

describe('the copy store', () => {
  it('keeps the previous copy when the disk is full', async () => {
    const { copies, device } = await startWithCopy();
    device.isDiskFull = true;

    await expect(copies.write('data', countKind, { value: 2, copiedAtMs: 20 })).rejects.toThrow();

    expect(await copies.read('data', countKind)).toEqual(firstCopy);
  });

  it('finds a copy whose write was interrupted before the move', async () => {
    const { copies, files } = await startWithCopy();
    await files.move('data/count.json', 'data/count.json.tmp');

    expect(await copies.read('data', countKind)).toEqual(firstCopy);
  });

  it('treats a corrupt copy as absent', async () => {
    const { copies, files } = await startWithCopy();
    await files.writeText('data/count.json', '{"version":1,"data":{"value":"one"');

    expect(await copies.read('data', countKind)).toBeNull();
  });
});
