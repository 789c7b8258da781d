const MAX_PART_LENGTH = 40;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

function sanitizePart(part: string): string {
  return part
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(/[^A-Za-z0-9]+/g, '-')
    .slice(0, MAX_PART_LENGTH)
    .replace(/^-|-$/g, '');
}

/** An ASCII file name from users' text, such as "Bay-2_faults_2027-01-10.csv". */
export function createExportFileName(parts: readonly string[], extension: string): string {
  const baseName = parts.map(sanitizePart).filter(Boolean).join('_');
  return `${baseName || 'Hoistline'}.${extension}`;
}
