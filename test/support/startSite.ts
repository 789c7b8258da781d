import type { CraneOptions } from '../../dev/simulator';
import type { Role } from '../../src/utils/crane/sessionState';
import { createTestSite, type PhoneOptions, type SiteOptions, type TestSite } from './testSite';

const openSites: TestSite[] = [];

afterEach(() => Promise.all(openSites.splice(0).map((site) => site.close())));

export interface StartOptions extends SiteOptions, PhoneOptions {
  /** Shorthand for `cranes` with one entry. */
  crane?: Partial<CraneOptions>;
  /** Connects the phone to the first crane with this role. */
  role?: Role;
}

/** A site with one phone, closed after the test. */
export async function startSite(options: StartOptions = {}) {
  const site = createTestSite({ cranes: [options.crane ?? {}], ...options });
  openSites.push(site);
  const phone = await site.addPhone(options);
  if (options.role) await phone.connect(options.role);
  return { ...site, phone, serial: site.crane.getStatus().serial };
}
