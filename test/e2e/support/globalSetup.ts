import { buildPreviewBundle } from 'dev/previewServer/bundler';
import { PREVIEW_BUNDLE_PATH } from './bundlePath';

export default function buildBundle() {
  return buildPreviewBundle(PREVIEW_BUNDLE_PATH);
}
