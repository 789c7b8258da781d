import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readAppConfig } from '../../src/services/native/appConfig';

export const rootDirectory = join(__dirname, '../..');

export function readProjectFile(path: string): string {
  return readFileSync(join(rootDirectory, path), 'utf8');
}

export function getModuleHost(): string {
  return new URL(readAppConfig().moduleOrigin).hostname;
}
