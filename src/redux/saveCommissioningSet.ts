import { unpackSet, type SetSummary } from '../utils/parameterSets/parameterSet';
import { selectPhoneSets } from './parameterSets/phoneSets';
import { saveDriveAsSet } from './parameterSets/saveDriveAsSet';
import type { AppThunk } from './store';

/**
 * Resolves once the module holds its "As commissioned" set. A repeated call adds no second set: it
 * sends the one that an earlier call stored on the phone only. The caller then calls
 * `refreshModuleSets`.
 */
export function saveCommissioningSet(moduleSerial: string): AppThunk<Promise<void>> {
  const isCommissioningSet = ({ kind, sourceSerial }: SetSummary) =>
    kind === 'commissioning' && sourceSerial === moduleSerial;

  return async (dispatch, getState, { session, parameterSets }) => {
    const connection = session.getConnection(moduleSerial);
    const { sets } = await parameterSets.listModuleSets(connection);
    if (sets.some(isCommissioningSet)) return;

    const phoneSet = selectPhoneSets(getState()).find(isCommissioningSet);
    if (phoneSet) {
      await parameterSets.addModuleSet(connection, unpackSet(phoneSet));
      return;
    }
    const { moduleError } = await dispatch(
      saveDriveAsSet(moduleSerial, { name: 'As commissioned', kind: 'commissioning' }),
    );
    if (moduleError) throw moduleError;
  };
}
