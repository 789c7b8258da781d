import { createUniqueName, validateSetName } from './parameterSetName';

const createSets = (...names) => names.map((name, index) => ({ id: String(index), name }));

describe('set names', () => {
  it.each(['A', 'x'.repeat(40), '🏗'.repeat(40)])('accepts %s', (name) => {
    expect(validateSetName(name, [])).toBeUndefined();
  });

  it.each(['', '   ', 'x'.repeat(41)])('refuses the length of "%s"', (name) => {
    expect(validateSetName(name, [])).toBe('Enter a name of 1 to 40 characters.');
  });

  it('refuses a name in use, whatever its case and surrounding spaces', () => {
    expect(validateSetName(' hoist a ', createSets('Hoist A'))).toMatch(/already in use/);
  });

  it('lets a set change the case of its own name', () => {
    expect(validateSetName('HOIST A', createSets('Hoist A'), '0')).toBeUndefined();
  });

  it('appends the first free number', () => {
    expect(createUniqueName('Hoist A', createSets('hoist a', 'Hoist A (2)'))).toBe('Hoist A (3)');
  });

  it('keeps a numbered name within 40 whole characters', () => {
    const name = '🏗'.repeat(40);
    expect(createUniqueName(name, createSets(name))).toBe(`${'🏗'.repeat(36)} (2)`);
  });
});
