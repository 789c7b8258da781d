import type { PickerAdapter, ShareAdapter } from '../../src/services/deviceAdapters';

async function downloadText(fileName: string, mimeType: string, text: string) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
}

/** Sharing is a download. A page cannot make a PDF, so a report is downloaded as HTML to print. */
export const browserShare: ShareAdapter = {
  shareTextFile: ({ fileName, mimeType, text }) => downloadText(fileName, mimeType, text),
  sharePdf: ({ fileName, html }) =>
    downloadText(fileName.replace(/\.pdf$/, '.html'), 'text/html', html),
};

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export const browserPicker: PickerAdapter = {
  async pickFile(maxSizeBytes) {
    const file = await chooseFile();
    if (!file) return { status: 'cancelled' };
    if (file.size > maxSizeBytes) return { status: 'tooLarge', fileName: file.name };
    const bytes = new Uint8Array(await file.arrayBuffer());
    return { status: 'picked', fileName: file.name, bytes };
  },
};
