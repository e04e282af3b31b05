import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from 'src/theme/theme';
import { RADII } from 'src/theme/tokens';
import { Typography } from './Typography';

function getInitials(name: string): string {
  const words = name.split(' ').filter(word => word !== '&');
  return words
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Initials({ name }: { name: string }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.circle}>
      <Typography variant="strong" color="primary" allowFontScaling={false}>
        {getInitials(name)}
      </Typography>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  circle: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
    borderRadius: RADII.round,
  },
}));
