import { isChangedFromDefault, type Parameter } from './parameter';

export interface ParameterFilter {
  searchText: string;
  group: string | null;
  isChangedOnly: boolean;
}

export type ParameterListItem =
  | { type: 'group'; key: string; title: string }
  | { type: 'parameter'; key: string; parameter: Parameter; isFirst: boolean; isLast: boolean };

/** In order of first appearance. An item whose title is null is left out. */
export function groupByTitle<Item>(
  items: readonly Item[],
  getTitle: (item: Item) => string | null,
) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const title = getTitle(item);
    if (title === null) continue;
    const members = groups.get(title) ?? [];
    members.push(item);
    groups.set(title, members);
  }
  return [...groups].map(([title, members]) => ({ title, members }));
}

/** "B05-01" and "b0501" are the same code. */
function normalizeText(text: string): string {
  return text.toLowerCase().replaceAll('-', '');
}

export type SearchIndex = ReturnType<typeof createSearchIndex>;

/** Built once per read, so that a keystroke only compares strings. */
export function createSearchIndex(parameters: readonly Parameter[]) {
  return parameters.map((parameter) => ({
    parameter,
    text: normalizeText(`${parameter.code} ${parameter.name}`),
  }));
}

/** Every word of `searchText` must occur in the code or the name. */
export function searchParameters(index: SearchIndex, filter: ParameterFilter): Parameter[] {
  const words = normalizeText(filter.searchText).trim().split(/\s+/);
  return index
    .filter(
      ({ parameter, text }) =>
        (filter.group === null || parameter.group === filter.group) &&
        (!filter.isChangedOnly || isChangedFromDefault(parameter)) &&
        words.every((word) => text.includes(word)),
    )
    .map(({ parameter }) => parameter);
}

export function createListItems(parameters: readonly Parameter[]): ParameterListItem[] {
  return groupByTitle(parameters, ({ group }) => group).flatMap(({ title, members }) => [
    { type: 'group' as const, key: `group/${title}`, title },
    ...members.map((parameter, index) => ({
      type: 'parameter' as const,
      key: `parameter/${parameter.code}`,
      parameter,
      isFirst: index === 0,
      isLast: index === members.length - 1,
    })),
  ]);
}
