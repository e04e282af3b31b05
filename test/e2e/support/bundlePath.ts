import path from 'node:path';

export const PREVIEW_BUNDLE_PATH = path.resolve('.cache/preview.js');
