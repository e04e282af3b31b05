import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from 'src/theme/colors';
import { useTheme } from 'src/theme/theme';
import { RADII } from 'src/theme/tokens';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 44,
  isRound,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { content, container } = TONE_COLORS[tone];
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: isRound ? RADII.round : RADII.field,
    backgroundColor: colors[container],
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={icon} size={Math.round(size * 0.38)} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
