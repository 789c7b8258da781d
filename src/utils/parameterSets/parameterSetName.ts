import { errorTexts } from '../errorText';

/** In code points, as the module counts. */
export const maxSetNameLength = 40;

type NamedSet = { id: string; name: string };

const getNameKey = (name: string) => name.normalize('NFC').trim().toLowerCase();

function truncateName(name: string, maxLength: number): string {
  return [...name.trim()].slice(0, maxLength).join('').trimEnd();
}

/** Names are compared without regard to letter case and surrounding spaces. */
export function isNameInUse(name: string, sets: readonly NamedSet[], ownId?: string): boolean {
  const nameKey = getNameKey(name);
  return sets.some((set) => set.id !== ownId && getNameKey(set.name) === nameKey);
}

/** The user's text for what is wrong with `name`, or undefined. */
export function validateSetName(name: string, sets: readonly NamedSet[], ownId?: string) {
  const { length } = [...name.trim()];
  if (length === 0 || length > maxSetNameLength) {
    return `Enter a name of 1 to ${maxSetNameLength} characters.`;
  }
  return isNameInUse(name, sets, ownId) ? errorTexts.DUPLICATE_NAME : undefined;
}

/** `name`, or else "name (2)", "name (3)" and so on, truncated to the maximum length. */
export function createUniqueName(name: string, sets: readonly NamedSet[]): string {
  const usedKeys = new Set(sets.map((set) => getNameKey(set.name)));
  let candidate = truncateName(name, maxSetNameLength);
  for (let copyNumber = 2; usedKeys.has(getNameKey(candidate)); copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    candidate = truncateName(name, maxSetNameLength - suffix.length) + suffix;
  }
  return candidate;
}
