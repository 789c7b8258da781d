import { isPageNumber, listManualEntries } from './manuals';

const manual = { documentKey: 'guide', title: 'Guide', version: '2.0', sha256: 'a' };
const downloaded = { driveModel: 'HV4-4031', manual };

describe('listManualEntries', () => {
  it('offers different content as an update, whatever its version label', () => {
    const published = { ...manual, version: '1.0', sha256: 'b' };

    expect(listManualEntries('HV4-4031', [published], [downloaded])).toMatchObject([
      { manual, downloadable: published },
    ]);
  });

  it('offers no update for the same content under a new version label', () => {
    const published = { ...manual, version: '2.1' };

    expect(listManualEntries('HV4-4031', [published], [downloaded])).toMatchObject([
      { downloadable: null },
    ]);
  });

  it('marks a download that the catalogue no longer lists as withdrawn', () => {
    expect(listManualEntries('HV4-4031', [], [downloaded])).toMatchObject([{ isWithdrawn: true }]);
  });

  it('lists a download as not withdrawn while there is no catalogue', () => {
    expect(listManualEntries('HV4-4031', undefined, [downloaded])).toMatchObject([
      { downloaded, isWithdrawn: false },
    ]);
  });

  it('leaves out the downloads of other drive models', () => {
    expect(listManualEntries('HV4-4014', [], [downloaded])).toEqual([]);
  });
});

describe('isPageNumber with 12 pages', () => {
  it.each(['1', '12', ' 7 ', '07'])('accepts "%s"', (text) => {
    expect(isPageNumber(text, 12)).toBe(true);
  });

  it.each(['', '0', '13', '-1', '1.5', '1e1', 'two'])('refuses "%s"', (text) => {
    expect(isPageNumber(text, 12)).toBe(false);
  });
});
