import { isUnconfirmed } from '../../utils/appError';
import { dutyRecordSchema, type Duty, type DutyRecord } from '../../utils/serviceLife/duty';
import type { DutyChange } from '../../utils/serviceLife/dutyChange';
import type { components } from '../generated/moduleApi';
import type { ModuleConnection } from './connection';

function toDutyInput(duty: Duty): components['schemas']['DutyInput'] {
  const { hoistClass, designSpectrum, ratedLoadKg, designLifeH } = duty;
  const baselines = duty.baselines.map(({ id, kind, date, baselineFullLoadH }) => ({
    id,
    kind,
    date,
    baselineFullLoadH,
  }));
  return { hoistClass, designSpectrum, ratedLoadKg, designLifeH, baselines };
}

/** Sends the change once. After a lost response it succeeds only if reading back shows the change. */
export async function writeDuty(
  connection: ModuleConnection,
  change: DutyChange,
): Promise<DutyRecord> {
  const body = { revision: change.revision, duty: toDutyInput(change.duty) };
  try {
    return await connection.write({ method: 'PUT', path: '/duty', body }, dutyRecordSchema);
  } catch (error) {
    if (!isUnconfirmed(error)) throw error;
    const record = await connection.read('/duty', dutyRecordSchema).catch(() => null);
    if (record?.duty && JSON.stringify(toDutyInput(record.duty)) === JSON.stringify(body.duty)) {
      return record;
    }
    throw error;
  }
}
