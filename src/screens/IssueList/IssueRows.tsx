import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from 'src/theme/tokens';
import type { Issue } from 'src/types/records';
import { IssueRow } from './IssueRow';

const NO_POSITION_MAINTENANCE = { disabled: true };

interface IssueRowsProps {
  issues: readonly Issue[];
  /** The list returns to the top when this changes. */
  queryKey?: string;
  selectedIds?: ReadonlySet<string> | null;
  openIssueId?: string;
  header?: ReactElement;
  onPress(issueId: string): void;
  onLongPress?(issueId: string): void;
}

export function IssueRows({
  issues,
  queryKey,
  selectedIds,
  openIssueId,
  header,
  onPress,
  onLongPress,
}: IssueRowsProps): ReactElement {
  const listRef = useRef<FlashListRef<Issue>>(null);
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.sm;

  // A stable handler lets an edit re-render only the row that changed.
  const onPressRef = useRef(onPress);
  useEffect(() => {
    onPressRef.current = onPress;
  });
  const handlePress = useCallback(
    (issueId: string) => onPressRef.current(issueId),
    [],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [queryKey]);

  return (
    <FlashList
      ref={listRef}
      data={issues}
      keyExtractor={issue => issue.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <IssueRow
            issue={item}
            isChecked={selectedIds?.has(item.id)}
            isOpen={item.id === openIssueId}
            onPress={handlePress}
            onLongPress={onLongPress}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: 2 },
  item: { paddingHorizontal: GUTTER, paddingVertical: SPACING.xs },
});
