import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { expoEnvironment } from '../../../dev/expoEnvironment';

const previewRoot = path.resolve(__dirname, '../../../dev/preview');

export const previewExportDirectory = path.join(previewRoot, 'dist');

export default function exportPreview(): void {
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', 'dist', previewRoot],
    {
      env: { ...process.env, ...expoEnvironment },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}
