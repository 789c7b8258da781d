import { runInThisContext } from 'node:vm';

/** Runs the tests of the enclosing `describe` in the IANA time zone `timeZone`. */
export function setTimeZoneForSuite(timeZone: string): void {
  // Jest gives each test file a copy of `process.env`. Only the original reaches `Date`.
  const environment: NodeJS.ProcessEnv = runInThisContext('process.env');
  const originalTimeZone = environment.TZ;

  beforeAll(() => {
    environment.TZ = timeZone;
  });
  afterAll(() => {
    if (originalTimeZone === undefined) delete environment.TZ;
    else environment.TZ = originalTimeZone;
  });
}
