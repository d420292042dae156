import { resolve } from 'node:path';

// This file sits one level under backend/ both as source and in the bundle.
export const BACKEND_DIR = resolve(__dirname, '..');
/** Filled by the build. */
export const MODELS_DIR = resolve(BACKEND_DIR, 'dist/models');
export const SCHEMAS_FILE = resolve(BACKEND_DIR, 'dist/schemas.json');
export const WEB_BUILD_DIR = resolve(BACKEND_DIR, '../frontend/dist');
