import { useMutation } from '@tanstack/react-query';

import { AppError } from '../utils/appError';
import type { Inspection } from '../utils/inspections/inspection';
import { createInspectionReport } from '../utils/report/inspectionReport';
import type { ReportContext, ReportDocument } from '../utils/report/reportDocument';
import {
  createServiceReport,
  type InspectionReportData,
  type ModuleReportData,
} from '../utils/report/serviceReport';
import { useAppDispatch } from './hooks';
import { selectInspections, selectStoreId } from './inspections/selectors';
import { selectSyncStatus } from './inspections/syncStatus';
import { selectUnitSystem } from './preferences';
import { savedModules } from './savedModules';
import type { AppThunk, RootState } from './store';

function shareReport(
  moduleSerial: string,
  createDocument: (context: ReportContext, state: RootState) => ReportDocument,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { adapters }) => {
    const state = getState();
    const module = savedModules.selectAll(state)[moduleSerial];
    if (!module) throw new AppError('NO_OFFLINE_COPY', `Module ${moduleSerial} is not saved`);
    const context = {
      module,
      unitSystem: selectUnitSystem(state),
      createdAtMs: adapters.clock.now(),
    };
    const reportDocument = createDocument(context, state);
    try {
      await adapters.share.sharePdf(reportDocument);
    } catch (error) {
      throw new AppError('SHARE_FAILED', `sharePdf failed for ${reportDocument.fileName}`, {
        cause: error,
      });
    }
  };
}

function selectInspectionFreshness(
  state: RootState,
  moduleSerial: string,
): InspectionReportData['freshness'] {
  if (selectStoreId(state, moduleSerial) === undefined) return 'neverRead';
  const isConnected =
    state.session.state === 'connected' && state.session.moduleSerial === moduleSerial;
  return isConnected && !selectSyncStatus(state).errorTexts[moduleSerial] ? 'current' : 'copy';
}

export function shareServiceReport(moduleSerial: string, data: ModuleReportData) {
  return shareReport(moduleSerial, (context, state) =>
    createServiceReport(context, data, {
      inspections: selectInspections(state, moduleSerial),
      freshness: selectInspectionFreshness(state, moduleSerial),
    }),
  );
}

/** The variable is the inspections to print into one PDF, in their order. It works offline. */
export function useShareInspections(moduleSerial: string) {
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: (inspections: readonly Inspection[]) =>
      dispatch(
        shareReport(moduleSerial, (context) => createInspectionReport(context, inspections)),
      ),
  });
}
