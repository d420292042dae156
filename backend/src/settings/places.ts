// Where the API and its files are. This imports no framework, so that a short command starts quickly.
import { resolve } from 'node:path';

export const DEFAULT_PORT = 3000;
export const DEFAULT_DATA_DIR = 'data';
export const PHOTOS_FOLDER = 'photos';
export const WEBSITE_KEY_FILE = 'website-key';

export const secretPath = (dataDir: string, name: string): string =>
  resolve(dataDir, 'secrets', name);
