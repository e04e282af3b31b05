import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from 'src/components/Icon';
import { StatTile, StatTileRow } from 'src/components/StatTile';
import { SummaryCard } from 'src/components/SummaryCard';
import { Touchable } from 'src/components/Touchable';
import { Typography } from 'src/components/Typography';
import { joinDetails } from 'src/domain/text';
import { useAppNavigation } from 'src/hooks/useAppNavigation';
import { useToday } from 'src/hooks/useAppState';
import { useRecords, useWorkspace } from 'src/hooks/useWorkspace';
import { getProjectCounts } from 'src/store/issueCounts';
import { getGroup, getProject } from 'src/store/queries';
import { createStylesHook } from 'src/theme/theme';
import { RADII, SPACING } from 'src/theme/tokens';

/** Opens the project that the user viewed last. */
export function RecentProjectCard(): ReactElement | null {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const today = useToday();
  const projectId = useStore(
    useWorkspace().metadata,
    metadata => metadata.lastProjectId ?? '',
  );
  const project = useRecords(workspace => getProject(workspace, projectId));
  const group = useRecords(
    workspace => project && getGroup(workspace, project.groupId),
  );
  const counts = useRecords(workspace =>
    getProjectCounts(workspace, projectId, today),
  );
  if (!project || !group) {
    return null;
  }

  const title = joinDetails([project.name, group.name]);
  return (
    <Touchable
      aria-label={`Carry on with ${title}, ${counts.notComplete} open, ${counts.dueToday} due today, ${counts.overdue} overdue`}
      onPress={() => navigation.navigate('IssueList', { projectId })}
    >
      <SummaryCard>
        <View style={styles.header}>
          <View style={styles.titles}>
            <Typography variant="secondary" color="onSummaryMuted">
              Carry on where you left off
            </Typography>
            <Typography variant="heading" color="onSummary" numberOfLines={2}>
              {title}
            </Typography>
          </View>
          <View style={styles.arrow}>
            <Icon name="arrow-right" color="summary" />
          </View>
        </View>
        <StatTileRow>
          <StatTile variant="summary" value={counts.notComplete} label="Open" />
          <StatTile
            variant="summary"
            value={counts.dueToday}
            label="Due today"
          />
          <StatTile
            variant={counts.overdue > 0 ? 'summaryError' : 'summary'}
            value={counts.overdue}
            label="Overdue"
          />
        </StatTileRow>
      </SummaryCard>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  arrow: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.summaryAccent,
    borderRadius: RADII.round,
  },
}));
