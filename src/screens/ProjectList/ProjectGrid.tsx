import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from 'src/hooks/useLayout';
import { GUTTER, SIZES, SPACING } from 'src/theme/tokens';
import type { Project } from 'src/types/records';
import { ProjectCard } from './ProjectCard';
import { ProjectMenu } from './ProjectMenu';

const CELL_PADDING = SPACING.md / 2;
const FLOATING_BUTTON_CLEARANCE = SIZES.control + 2 * GUTTER;

interface ProjectGridProps {
  projects: readonly Project[];
  canEdit: boolean;
  header: ReactElement | null;
}

/** Mounts only the cards near the screen: a development has hundreds of plots. */
export function ProjectGrid({
  projects,
  canEdit,
  header,
}: ProjectGridProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + FLOATING_BUTTON_CLEARANCE;
  const columnCount = useIsWideLayout() ? 2 : 1;
  // The menu is outside the list, whose cells unmount on rotation.
  const [menuProjectId, setMenuProjectId] = useState<string>();
  const menuProject = projects.find(({ id }) => id === menuProjectId);
  return (
    <>
      <FlashList
        key={columnCount}
        data={projects}
        keyExtractor={project => project.id}
        numColumns={columnCount}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: GUTTER - CELL_PADDING,
          paddingBottom,
        }}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <ProjectCard
              project={item}
              canEdit={canEdit}
              onOpenMenu={() => setMenuProjectId(item.id)}
            />
          </View>
        )}
      />
      {menuProject && (
        <ProjectMenu
          project={menuProject}
          onClose={() => setMenuProjectId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { padding: CELL_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
