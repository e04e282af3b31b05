import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from 'src/components/Card';
import { Icon } from 'src/components/Icon';
import { ProgressBar } from 'src/components/ProgressBar';
import { RoundButton } from 'src/components/RoundButton';
import { StatTile, StatTileRow } from 'src/components/StatTile';
import { Thumbnail } from 'src/components/Thumbnail';
import { Touchable } from 'src/components/Touchable';
import { Typography } from 'src/components/Typography';
import { getCompletePercent } from 'src/domain/filters';
import { joinDetails } from 'src/domain/text';
import { useAppNavigation } from 'src/hooks/useAppNavigation';
import { useToday } from 'src/hooks/useAppState';
import { useRecords } from 'src/hooks/useWorkspace';
import { getProjectCounts } from 'src/store/issueCounts';
import { listIssues, listPhotos } from 'src/store/queries';
import type { Workspace } from 'src/store/workspace';
import { SPACING } from 'src/theme/tokens';
import type { Photo, Project } from 'src/types/records';
import { OfflinePhotoStatus } from './OfflinePhotoStatus';
import { useOfflinePhotoStatus } from './useOfflinePhotoStatus';

interface ProjectCardProps {
  project: Project;
  canEdit: boolean;
  onOpenMenu(): void;
}

function findCoverPhoto(
  workspace: Workspace,
  projectId: string,
): Photo | undefined {
  const issue = listIssues(workspace, projectId).find(
    ({ id }) => listPhotos(workspace, id).length > 0,
  );
  return issue && listPhotos(workspace, issue.id)[0];
}

export function ProjectCard({
  project,
  canEdit,
  onOpenMenu,
}: ProjectCardProps): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const counts = useRecords(workspace =>
    getProjectCounts(workspace, project.id, today),
  );
  const coverPhoto = useRecords(workspace =>
    findCoverPhoto(workspace, project.id),
  );
  const photoStatus = useOfflinePhotoStatus(project.id);
  const details = joinDetails([project.siteAddress, project.reference]);
  const percent = getCompletePercent(counts);
  const countLabels = `${counts.notComplete} open, ${counts.overdue} overdue, ${counts.complete} complete`;

  return (
    <Card isPadded={false} isStretched>
      <Touchable
        aria-label={[project.name, details, countLabels, photoStatus?.label]
          .filter(Boolean)
          .join(', ')}
        onPress={() =>
          navigation.navigate('IssueList', { projectId: project.id })
        }
        style={styles.content}
      >
        <View style={styles.header}>
          <Thumbnail photo={coverPhoto} size={48} />
          <View style={styles.titles}>
            <Typography variant="strong" numberOfLines={2}>
              {project.name}
            </Typography>
            {details !== '' && (
              <View style={styles.details}>
                <Icon name="location-dot" size={12} color="mutedForeground" />
                <Typography
                  variant="secondary"
                  color="mutedForeground"
                  numberOfLines={2}
                >
                  {details}
                </Typography>
              </View>
            )}
          </View>
        </View>
        <StatTileRow>
          <StatTile value={counts.notComplete} label="Open" />
          <StatTile
            value={counts.overdue}
            label="Overdue"
            variant={counts.overdue > 0 ? 'error' : 'neutral'}
          />
          <StatTile value={counts.complete} label="Complete" />
        </StatTileRow>
        <View style={styles.progress}>
          <ProgressBar label="Issues complete" percent={percent} />
          <Typography
            variant="secondary"
            color="mutedForeground"
            style={styles.percent}
          >
            {percent}%
          </Typography>
        </View>
        {photoStatus && <OfflinePhotoStatus status={photoStatus} />}
      </Touchable>
      {canEdit && (
        <View style={styles.menu}>
          <RoundButton
            variant="plain"
            icon="ellipsis"
            label={`Options for ${project.name}`}
            onPress={onOpenMenu}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: 14 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingRight: 40,
  },
  titles: { flex: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  percent: { flexShrink: 0 },
  menu: { position: 'absolute', top: SPACING.lg, right: SPACING.sm },
});
