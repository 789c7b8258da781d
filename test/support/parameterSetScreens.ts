import { act } from '@testing-library/react-native';

import { addPhoneSet } from '../../src/redux/parameterSets/phoneSets';
import type { ParameterSet } from '../../src/utils/parameterSets/parameterSet';
import type { renderApp } from './renderApp';

type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

export async function storePhoneSet({ phone }: RenderedApp, set: ParameterSet) {
  await act(() => phone.app.store.dispatch(addPhoneSet(set)));
}

/** From any tab of an open crane. */
export async function openSetList({ openTab, press }: RenderedApp) {
  await openTab('Parameters');
  await press(/Parameter sets/);
}

/** Stores `set` on the phone, and opens its screen. */
export async function openSet(app: RenderedApp, set: ParameterSet) {
  await storePhoneSet(app, set);
  await openSetList(app);
  await app.press(new RegExp(set.name));
}

export async function openWritePreview(app: RenderedApp, set: ParameterSet) {
  await openSet(app, set);
  await app.press('Write to drive…');
}
