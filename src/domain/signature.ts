import type { Size } from 'src/types/common';
import type { Signature } from 'src/types/report';
import { buildMarkPath } from './markup/markPath';

/** The coordinate space of a signature, on screen and in the PDF. */
export const SIGNATURE_SIZE: Size = { width: 300, height: 130 };
export const SIGNATURE_VIEW_BOX = `0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}`;
export const SIGNATURE_STROKE_WIDTH = 2;

/** Returns SVG path data within SIGNATURE_VIEW_BOX. */
export function buildSignaturePath(signature: Signature): string {
  'worklet';
  return signature
    .filter(points => points.length > 0)
    .map(points =>
      buildMarkPath({ tool: 'pen', color: 'blue', points }, SIGNATURE_SIZE),
    )
    .join('');
}
