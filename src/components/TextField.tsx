import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from 'src/hooks/useAnnouncement';
import { createStylesHook, useTheme } from 'src/theme/theme';
import {
  MAX_FONT_SCALE,
  RADII,
  SIZES,
  SPACING,
  TEXT_STYLES,
} from 'src/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

/** The character count appears from this fraction of the limit. */
const COUNT_VISIBLE_RATIO = 0.75;

export interface TextFieldProps
  extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  isLabelHidden?: boolean;
  icon?: IconName;
  /** A control inside the field's trailing edge. */
  trailing?: ReactNode;
  errorMessage?: string;
  /** Shown beside a count. Longer text is kept, for validation to refuse. */
  lengthLimit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  trailing,
  errorMessage,
  lengthLimit = Infinity,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const length = inputProps.value?.length ?? 0;
  useAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <Typography aria-hidden variant="label" color="mutedForeground">
            {label}
          </Typography>
          {length >= lengthLimit * COUNT_VISIBLE_RATIO && (
            <Typography
              variant="secondary"
              color={length > lengthLimit ? 'error' : 'mutedForeground'}
            >
              {length}/{lengthLimit}
            </Typography>
          )}
        </View>
      )}
      <View
        style={[
          styles.box,
          inputProps.readOnly && styles.readOnly,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={15} color="mutedForeground" />}
        <TextInput
          aria-label={label}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.mutedForeground}
          cursorColor={colors.primary}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
      {errorMessage !== undefined && (
        <Typography
          role="alert"
          aria-live="polite"
          variant="secondary"
          color="error"
        >
          {errorMessage}
        </Typography>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', justifyContent: 'space-between' },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    borderRadius: RADII.field,
  },
  readOnly: { backgroundColor: colors.fill, borderColor: colors.divider },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalid: {
    borderColor: colors.error,
    boxShadow: `0 0 0 1px ${colors.error}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    padding: 0,
    paddingRight: SPACING.md,
    color: colors.foreground,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    includeFontPadding: false,
  },
  multiline: {
    minHeight: 112,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
  },
}));
