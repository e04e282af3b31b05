import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { MARK_COLORS } from 'src/domain/markup/markStyle';
import { useTheme } from 'src/theme/theme';

/** The house with a circled crack. */
export function HouseIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={176} height={176} viewBox="0 0 176 176">
      <Circle cx={88} cy={88} r={88} fill={colors.primaryContainer} />
      <G
        fill="none"
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path
          d="M28 146V82L88 34L148 82V146"
          fill={colors.card}
          stroke={colors.primary}
        />
        <Path d="M12 146H164M50 146V104H76V146" stroke={colors.primary} />
        <Circle cx={114} cy={99} r={26} stroke={MARK_COLORS.red} />
        <Path
          d="M115 82L109 94L119 102L113 119"
          stroke={colors.foreground}
          strokeWidth={4}
        />
      </G>
    </Svg>
  );
}
