import type { ReactElement } from 'react';
import { Button } from 'src/components/Button';
import { EmptyState } from 'src/components/EmptyState';
import { Header } from 'src/components/Header';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { ThemeProvider } from 'src/components/ThemeProvider';
import { useGoBackWhenMissing } from 'src/hooks/useAppNavigation';
import { useCloseScreen } from 'src/hooks/useCloseScreen';
import { useDraft } from 'src/hooks/useDraft';
import { useCanEditGroup, useRecords } from 'src/hooks/useWorkspace';
import { getPhoto } from 'src/store/queries';
import type { ScreenProps } from 'src/types/navigation';
import { PhotoMarkup } from './PhotoMarkup';
import { usePhotoUri } from './usePhotoUri';

export function MarkupScreen({ route }: ScreenProps<'Markup'>): ReactElement {
  const { issueId, photoId } = route.params;
  const draft = useDraft(issueId);
  const savedPhoto = useRecords(workspace => getPhoto(workspace, photoId));
  const photo = savedPhoto ?? draft?.photos.find(({ id }) => id === photoId);
  const canEdit = useCanEditGroup((savedPhoto ?? draft)?.groupId ?? '');
  const uri = usePhotoUri(photoId);
  const closeScreen = useCloseScreen();
  useGoBackWhenMissing(photo);

  // A swipe from the edge must draw, not go back.
  return (
    <ThemeProvider appearance="dark">
      <Screen isSwipeBackEnabled={false}>
        {photo && uri && (
          <PhotoMarkup
            key={photoId}
            issueId={issueId}
            photo={photo}
            uri={uri}
            canEdit={canEdit}
            onClose={closeScreen}
          />
        )}
        {uri === null && (
          <>
            <Header onClose={closeScreen} />
            <ScrollContent>
              <EmptyState
                icon="cloud-arrow-down"
                tone="neutral"
                title="This photo is not on this device"
                message={
                  savedPhoto?.remoteKey
                    ? 'It will appear here once it has downloaded. Check that you are online and that sync is on.'
                    : 'It will appear here once the device that took it has uploaded it.'
                }
              >
                <Button label="Back to issue" onPress={closeScreen} />
              </EmptyState>
            </ScrollContent>
          </>
        )}
      </Screen>
    </ThemeProvider>
  );
}
