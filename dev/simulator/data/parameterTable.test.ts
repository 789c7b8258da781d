import { faultCatalog } from './faultCatalog';
import { createParameterTable } from './parameterTable';

test('a padded table has distinct, ordered codes', () => {
  const codes = createParameterTable('HV4-4031', 6000).map(({ code }) => code);
  expect(codes).toHaveLength(6000);
  expect(codes).toEqual([...new Set(codes)].sort());
});

test('corrective steps link only to existing parameters', () => {
  const linkedCodes = faultCatalog.flatMap(({ steps }) =>
    steps.flatMap((step) => step.parameterCodes),
  );
  expect(linkedCodes).toContain('B05-02');
  expect(createParameterTable('HV4-4031').map(({ code }) => code)).toEqual(
    expect.arrayContaining(linkedCodes),
  );
});
