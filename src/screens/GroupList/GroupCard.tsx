import { compact, sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'src/components/Badge';
import { Card } from 'src/components/Card';
import { IconTile } from 'src/components/IconTile';
import { ListRow } from 'src/components/ListRow';
import { ROLE_LABELS } from 'src/domain/labels';
import { formatCount, joinDetails } from 'src/domain/text';
import { useToday } from 'src/hooks/useAppState';
import { useIsGroupPaused, useRecords, useRole } from 'src/hooks/useWorkspace';
import { getProjectCounts } from 'src/store/issueCounts';
import { listProjects } from 'src/store/queries';
import { SPACING } from 'src/theme/tokens';
import type { Group } from 'src/types/records';

interface GroupCardProps {
  group: Group;
  onPress(): void;
}

export function GroupCard({ group, onPress }: GroupCardProps): ReactElement {
  const today = useToday();
  const role = useRole(group.id);
  const isPaused = useIsGroupPaused(group.id);
  const { projectCount, overdueCount } = useRecords(workspace => {
    const projects = listProjects(workspace, group.id);
    return {
      projectCount: projects.length,
      overdueCount: sumBy(
        projects,
        ({ id }) => getProjectCounts(workspace, id, today).overdue,
      ),
    };
  });
  const isOwner = role === 'owner';
  const subtitle = joinDetails([
    formatCount(projectCount, 'project'),
    isOwner ? null : ROLE_LABELS[role],
  ]);
  const overdueLabel = `${overdueCount} overdue`;
  const labelParts = [group.name, subtitle, overdueLabel, isPaused && 'paused'];

  return (
    <Card isPadded={false} isStretched>
      <ListRow
        leading={
          isOwner ? (
            <IconTile icon="building" />
          ) : (
            <IconTile icon="user-group" tone="info" />
          )
        }
        title={group.name}
        subtitle={subtitle}
        accessibilityLabel={compact(labelParts).join(', ')}
        trailing={
          <View style={styles.badges}>
            {isPaused && <Badge label="Paused" icon="pause" tone="warning" />}
            {overdueCount > 0 && (
              <Badge label={overdueLabel} icon="clock" tone="error" />
            )}
          </View>
        }
        hasChevron
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { alignItems: 'flex-end', gap: SPACING.xs },
});
