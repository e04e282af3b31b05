import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from 'src/components/Touchable';
import { Typography } from 'src/components/Typography';
import { showError } from 'src/hooks/toasts';
import { useIsWideLayout } from 'src/hooks/useLayout';
import { useServices } from 'src/hooks/useServices';
import { SPACING } from 'src/theme/tokens';

export function LegalFooter(): ReactElement {
  const { legalLinks, system } = useServices().adapters;
  const isWide = useIsWideLayout();

  function renderLink(label: string, url: string): ReactElement {
    return (
      <Touchable
        role="link"
        hitSlop={SPACING.xs}
        onPress={() => system.openUrl(url).catch(showError)}
        style={styles.link}
      >
        <Typography
          variant="badge"
          color="mutedForeground"
          style={styles.linkLabel}
        >
          {label}
        </Typography>
      </Touchable>
    );
  }

  return (
    <View
      style={[styles.footer, isWide ? styles.besideButton : styles.belowButton]}
    >
      <Typography variant="badge" color="mutedForeground">
        Renews until you cancel
      </Typography>
      <View style={styles.links}>
        {renderLink('Terms', legalLinks.termsUrl)}
        {renderLink('Privacy', legalLinks.privacyUrl)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.md,
  },
  besideButton: { marginLeft: SPACING.sm },
  // The links' touch targets take the place of the action bar's spacing.
  belowButton: {
    width: '100%',
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.sm,
  },
  links: { flexDirection: 'row', gap: SPACING.md },
  link: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
  },
  linkLabel: { textDecorationLine: 'underline' },
});
