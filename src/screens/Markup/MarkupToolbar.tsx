import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from 'src/components/Icon';
import { Touchable } from 'src/components/Touchable';
import { Typography } from 'src/components/Typography';
import { MARK_COLORS } from 'src/domain/markup/markStyle';
import type { ColorName } from 'src/theme/colors';
import { createStylesHook, useTheme } from 'src/theme/theme';
import { RADII, SIZES, SPACING } from 'src/theme/tokens';
import type { MarkupColor } from 'src/types/markup';
import { COLOR_LABELS, TOOL_LABELS } from './markupLabels';
import type { EditorTool, MarkupEditor } from './useMarkupEditor';

/** The window width that five labelled tools need at the normal text size. */
const LABELLED_TOOLS_WIDTH = 300;
const TOOL_ICONS = {
  select: 'arrow-pointer',
  pen: 'pencil',
  arrow: 'arrow-right-long',
} as const;

interface ToolIconProps {
  tool: EditorTool;
  color: ColorName;
}

// The solid icon font has no outlined shapes.
function ToolIcon({ tool, color }: ToolIconProps): ReactElement {
  const styles = useStyles();
  const borderColor = useTheme().colors[color];
  return tool === 'circle' || tool === 'rectangle' ? (
    <View style={[styles.shape, styles[tool], { borderColor }]} />
  ) : (
    <Icon name={TOOL_ICONS[tool]} size={18} color={color} />
  );
}

interface MarkupToolbarProps {
  editor: MarkupEditor;
  saveButton: ReactNode;
}

/** Wraps from one row on a tablet to four in a side panel. */
export function MarkupToolbar({
  editor,
  saveButton,
}: MarkupToolbarProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForLabels = width >= LABELLED_TOOLS_WIDTH * fontScale;
  return (
    <View style={styles.toolbar}>
      <View role="radiogroup" aria-label="Tool" style={styles.tools}>
        {(Object.keys(TOOL_LABELS) as EditorTool[]).map(tool => {
          const isSelected = tool === editor.tool;
          const color = isSelected ? 'onPrimary' : 'foreground';
          return (
            <Touchable
              key={tool}
              role="radio"
              aria-label={TOOL_LABELS[tool]}
              aria-checked={isSelected}
              onPress={() => editor.selectTool(tool)}
              style={[styles.tool, isSelected && styles.selectedTool]}
            >
              <ToolIcon tool={tool} color={color} />
              {hasRoomForLabels && (
                <Typography variant="badge" color={color}>
                  {TOOL_LABELS[tool]}
                </Typography>
              )}
            </Touchable>
          );
        })}
      </View>
      <View role="radiogroup" aria-label="Colour" style={styles.colors}>
        {(Object.keys(COLOR_LABELS) as MarkupColor[]).map(color => (
          <Touchable
            key={color}
            role="radio"
            aria-label={COLOR_LABELS[color]}
            aria-checked={color === editor.color}
            hitSlop={2}
            onPress={() => editor.selectColor(color)}
            style={[styles.ring, color === editor.color && styles.selectedRing]}
          >
            <View
              style={[styles.swatch, { backgroundColor: MARK_COLORS[color] }]}
            />
          </Touchable>
        ))}
      </View>
      {saveButton}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  toolbar: {
    width: '100%',
    maxWidth: SIZES.wideLayoutWidth,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  tools: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 400,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  tool: {
    flexGrow: 1,
    minWidth: SIZES.touchTarget,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.field,
  },
  selectedTool: { backgroundColor: colors.primary },
  shape: { width: 18, height: 18, borderWidth: 2 },
  circle: { borderRadius: RADII.round },
  rectangle: { borderRadius: 3 },
  colors: { flexDirection: 'row' },
  ring: {
    padding: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.round,
  },
  selectedRing: { borderColor: colors.foreground },
  swatch: { width: 34, height: 34, borderRadius: RADII.round },
}));
