import { createSelector } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';

import { savedModules } from './savedModules';
import type { AppStore, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();

function selectOpenModule(state: RootState) {
  const { moduleSerial } = state.session;
  return moduleSerial === null ? undefined : savedModules.selectAll(state)[moduleSerial];
}

/** The open crane with its session, or null on the screens that are reached from Connect. */
export const selectOpenCrane = createSelector(
  [selectOpenModule, ({ session }: RootState) => session.state, ({ session }) => session.role],
  (module, connectionState, role: RootState['session']['role']) => {
    if (!module) return null;
    const isConnected = connectionState === 'connected';
    const canWrite = isConnected && role === 'technician';
    return { ...module, connectionState, role, isConnected, canWrite };
  },
);

export type OpenCrane = NonNullable<ReturnType<typeof selectOpenCrane>>;

/** For the screens that exist only while a crane is open. */
export function useOpenCrane(): OpenCrane {
  const crane = useAppSelector(selectOpenCrane);
  if (!crane) throw new Error('useOpenCrane requires session.moduleSerial to name a saved module');
  return crane;
}
