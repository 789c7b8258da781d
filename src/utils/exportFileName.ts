const maxPartLength = 40;
const combiningMarks = /[\u0300-\u036f]/g;

function sanitizePart(part: string): string {
  return part
    .normalize('NFKD')
    .replace(combiningMarks, '')
    .replace(/[^A-Za-z0-9]+/g, '-')
    .slice(0, maxPartLength)
    .replace(/^-|-$/g, '');
}

/** An ASCII file name from users' text, such as "Bay-2_faults_2027-01-10.csv". */
export function createExportFileName(parts: readonly string[], extension: string): string {
  const baseName = parts.map(sanitizePart).filter(Boolean).join('_');
  return `${baseName || 'Hoistline'}.${extension}`;
}
