import { RefusalError, type Schemas } from '../contract';

type ParameterSet = Schemas['ParameterSet'];

const maxSetCount = 100;

const normalizeName = (name: string) => name.trim().toLowerCase();

function summarizeSet({ values, ...header }: ParameterSet): Schemas['ParameterSetSummary'] {
  return { ...header, valueCount: values.length };
}

export function createSetStore(checkFreeSpace: () => void) {
  const sets = new Map<string, ParameterSet>();
  const getSets = () => [...sets.values()];

  return {
    getSets,
    listSets: (): Schemas['ParameterSetList'] => ({
      sets: getSets().map(summarizeSet),
      capacity: maxSetCount,
    }),
    getSet(id: string): ParameterSet {
      const set = sets.get(id);
      if (!set) throw new RefusalError('NOT_FOUND', `No set has id "${id}"`);
      return set;
    },
    writeSet(set: ParameterSet): Schemas['ParameterSetSummary'] {
      if (
        getSets().some(
          ({ id, name }) => id !== set.id && normalizeName(name) === normalizeName(set.name),
        )
      ) {
        throw new RefusalError('DUPLICATE_NAME', `Another set has the name "${set.name}"`);
      }
      if (!sets.has(set.id)) {
        checkFreeSpace();
        if (sets.size >= maxSetCount) {
          throw new RefusalError('STORAGE_FULL', `The module holds ${maxSetCount} sets`);
        }
      }
      sets.set(set.id, set);
      return summarizeSet(set);
    },
    deleteSet: (id: string): void => void sets.delete(id),
  };
}
