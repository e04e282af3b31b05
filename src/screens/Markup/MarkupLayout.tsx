import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from 'src/components/Header';
import { RoundButton } from 'src/components/RoundButton';
import { createStylesHook } from 'src/theme/theme';
import { GUTTER, RADII, SPACING } from 'src/theme/tokens';

const MAX_SIDE_LAYOUT_HEIGHT = 500;

interface MarkupLayoutProps {
  headerButtons: ReactNode;
  toolbar: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** A phone in landscape has its controls beside the photo, not around it. */
export function MarkupLayout({
  headerButtons,
  toolbar,
  onClose,
  children,
}: MarkupLayoutProps): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;

  if (width > height && height <= MAX_SIDE_LAYOUT_HEIGHT) {
    return (
      <View style={styles.columns}>
        <View style={styles.canvas}>{children}</View>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.sidePanel}
          contentContainerStyle={[styles.sideContent, { paddingBottom }]}
        >
          <View style={styles.sideHeader}>
            <RoundButton icon="xmark" label="Close" onPress={onClose} />
            {headerButtons}
          </View>
          {toolbar}
        </ScrollView>
      </View>
    );
  }
  return (
    <>
      <Header onClose={onClose}>{headerButtons}</Header>
      <View style={styles.canvas}>{children}</View>
      <View style={[styles.bottomPanel, { paddingBottom }]}>{toolbar}</View>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  columns: { flex: 1, flexDirection: 'row' },
  canvas: { flex: 1 },
  bottomPanel: {
    alignItems: 'center',
    padding: GUTTER,
    backgroundColor: colors.card,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  sidePanel: {
    flexGrow: 0,
    width: 224,
    backgroundColor: colors.card,
    borderRadius: RADII.sheet,
  },
  sideContent: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  sideHeader: { flexDirection: 'row', justifyContent: 'space-between' },
}));
