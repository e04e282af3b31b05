import type { ReactElement, ReactNode } from 'react';
import Svg, { G } from 'react-native-svg';
import {
  SIGNATURE_STROKE_WIDTH,
  SIGNATURE_VIEW_BOX,
} from 'src/domain/signature';
import { useTheme } from 'src/theme/theme';

/** Fills its parent, and gives a child path the signature's scale and ink. */
export function SignatureCanvas({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={SIGNATURE_VIEW_BOX}>
      <G
        fill="none"
        stroke={colors.foreground}
        strokeWidth={SIGNATURE_STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {children}
      </G>
    </Svg>
  );
}
