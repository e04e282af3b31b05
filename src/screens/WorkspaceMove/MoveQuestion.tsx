import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from 'src/components/IconTile';
import { ListCard } from 'src/components/ListCard';
import { ListRow } from 'src/components/ListRow';
import { Typography } from 'src/components/Typography';
import { formatCount, joinDetails } from 'src/domain/text';
import { useSession } from 'src/hooks/useAppState';
import { useServices } from 'src/hooks/useServices';
import { listGroupIssues, listProjects } from 'src/store/queries';
import { LOCAL_WORKSPACE_ID } from 'src/store/workspace';
import { SPACING } from 'src/theme/tokens';

export function MoveQuestion(): ReactElement {
  const { account, stores } = useServices();
  const email = useSession().account?.email;
  const localWorkspace = stores.workspaces.openWorkspace(LOCAL_WORKSPACE_ID);
  return (
    <View style={styles.question}>
      <View style={styles.introduction}>
        <IconTile icon="cloud-arrow-up" size={72} isRound />
        <Typography role="heading" variant="title" isCentered>
          Bring your work with you?
        </Typography>
        <Typography color="mutedForeground" isCentered>
          Move it into <Typography variant="strong">{email}</Typography> to
          carry on where you left off, and to have it on your other devices.
        </Typography>
      </View>
      <ListCard>
        {account.move.listMovableGroups().map(({ id, name }) => (
          <ListRow
            key={id}
            leading={<IconTile icon="building" />}
            title={name}
            subtitle={joinDetails([
              formatCount(listProjects(localWorkspace, id).length, 'project'),
              formatCount(listGroupIssues(localWorkspace, id).length, 'issue'),
            ])}
          />
        ))}
      </ListCard>
      <Typography variant="secondary" color="mutedForeground" isCentered>
        Otherwise it stays on this device, hidden while you are signed in. You
        can move it later in Settings.
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  question: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingTop: SPACING.lg,
  },
  introduction: { alignItems: 'center', gap: SPACING.sm },
});
