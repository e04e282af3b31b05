import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { createStylesHook } from 'src/theme/theme';
import { SPACING } from 'src/theme/tokens';
import { Card } from './Card';

/** A card of rows, with a divider between each pair. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card isPadded={false}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View style={styles.divider} />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  divider: {
    height: 1,
    marginHorizontal: SPACING.lg,
    backgroundColor: colors.divider,
  },
}));
