import reviewFixture from '../../../test/fixtures/storedFormats/parameterReviews.v1.json';
import readingFixture from '../../../test/fixtures/storedFormats/parameters.v1.json';
import { startSite } from '../../../test/support/startSite';
import { createParametersQueryOptions } from '../../services/queries/parameters';
import { parameterReviews } from './parameterReviews';

it('loads version 1 of the reviewed visit changes', async () => {
  const { phone, serial } = await startSite();
  phone.device.records.set(`parameterReviews/${serial}`, JSON.stringify(reviewFixture));

  await phone.restartApp();

  expect(parameterReviews.selectAll(phone.app.store.getState())[serial]).toEqual(
    reviewFixture.data,
  );
});

it('loads version 1 of the last read parameters, which are not current', async () => {
  const { phone, serial } = await startSite();
  const { services, queryClient } = phone.app;
  const path = `modules/${serial}/parameters.json`;
  await services.adapters.files.writeText(path, JSON.stringify(readingFixture));

  const copy = await queryClient.fetchQuery(createParametersQueryOptions(services, serial));

  expect(copy).toEqual(readingFixture.data);
  expect(services.parameters.isCurrent(copy.value.parameters)).toBe(false);
});
