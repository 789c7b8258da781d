import { act, fireEvent, screen } from '@testing-library/react-native';

import type { PdfViewProps } from '../../src/components/NativeViewsContext';
import { createPublication, startCatalog } from './manuals';
import { renderApp } from './renderApp';

/** The catalogue answers in real time, which `waitUntilIdle` does not track. */
export const waitForText = (text: string | RegExp) =>
  screen.findAllByText(text, {}, { timeout: 20_000 });

export const getPdfViewProps = () => screen.getByTestId('pdf-view').props as PdfViewProps;

/** The app on Connect, and a catalogue with two manuals for the crane's model. */
export async function renderManuals() {
  const catalog = await startCatalog();
  catalog.publish(createPublication());
  catalog.publish(
    createPublication({ documentKey: 'reference', title: 'Reference', kind: 'userManual' }),
  );
  const app = await renderApp({ catalogOrigin: catalog.origin });

  async function openModel() {
    await app.press('Manuals');
    await waitForText('HV4-4031');
    await app.press(/HV4-4031/);
    await waitForText('Quick start guide');
  }

  return {
    ...app,
    catalog,
    openModel,

    async downloadQuickStart() {
      await openModel();
      await app.press('Download Quick start guide');
      await waitForText('On this phone');
    },

    /** Opens the viewer, and reports what the native view would for a PDF of 12 pages. */
    async openQuickStart() {
      await app.press(/^Open Quick start guide/);
      const layout = { x: 0, y: 0, width: 390, height: 600 };
      fireEvent(screen.getByTestId('manual-pages'), 'layout', { nativeEvent: { layout } });
      await act(async () => getPdfViewProps().onPageChange(getPdfViewProps().page, 12));
    },
  };
}
