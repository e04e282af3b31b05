import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from 'src/components/Banner';
import { Button } from 'src/components/Button';
import { DiscardDialog } from 'src/components/DiscardDialog';
import { Header } from 'src/components/Header';
import { getUserMessage } from 'src/domain/errors';
import { useBackButton } from 'src/hooks/useBackButton';
import { useServices } from 'src/hooks/useServices';
import { GUTTER, SIZES } from 'src/theme/tokens';
import type { PhotoContent } from 'src/types/records';
import { HistoryButtons } from './HistoryButtons';
import { MarkupCanvas } from './MarkupCanvas';
import { MarkupLayout } from './MarkupLayout';
import { MarkupToolbar } from './MarkupToolbar';
import { useMarkupEditor } from './useMarkupEditor';

interface PhotoMarkupProps {
  issueId: string;
  photo: PhotoContent;
  uri: string;
  canEdit: boolean;
  onClose(): void;
}

export function PhotoMarkup({
  issueId,
  photo,
  uri,
  canEdit,
  onClose,
}: PhotoMarkupProps): ReactElement {
  const { drafts } = useServices();
  const insets = useSafeAreaInsets();
  const editor = useMarkupEditor(photo, canEdit);
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isDiscarding, setIsDiscarding] = useState(false);
  // Without an edit, nothing is written over marks from another device.
  const isEdited = editor.canUndo || editor.canRedo;
  useBackButton(requestClose);

  function requestClose(): void {
    if (canEdit && editor.isUnsaved) {
      setIsDiscarding(true);
    } else {
      onClose();
    }
  }

  function removeDraftAndClose(): void {
    editor.removeDraft();
    onClose();
  }

  async function saveMarkup(): Promise<void> {
    editor.dispatch({ type: 'select', markIndex: null });
    setIsSaving(true);
    setErrorMessage(undefined);
    try {
      await drafts.saveMarkup({ issueId, photoId: photo.id }, editor.marks);
      removeDraftAndClose();
    } catch (error) {
      setErrorMessage(getUserMessage(error));
    } finally {
      setIsSaving(false);
    }
  }

  const canvas = (
    <MarkupCanvas
      uri={uri}
      photoSize={photo}
      editor={editor}
      isReadOnly={!canEdit || isSaving}
    />
  );
  if (!canEdit) {
    return (
      <View style={[styles.viewer, { paddingBottom: insets.bottom }]}>
        <Header title="Photo" subtitle="View only" onClose={onClose} />
        {canvas}
      </View>
    );
  }
  const saveButton = (
    <Button
      label="Save"
      icon="check"
      isExpanded
      isLoading={isSaving}
      onPress={isEdited ? saveMarkup : onClose}
    />
  );
  return (
    <>
      <MarkupLayout
        headerButtons={<HistoryButtons editor={editor} isDisabled={isSaving} />}
        toolbar={<MarkupToolbar editor={editor} saveButton={saveButton} />}
        onClose={requestClose}
      >
        {canvas}
        {editor.isRecovered && errorMessage === undefined && (
          <View style={[styles.banner, styles.notice]}>
            <Banner
              tone="info"
              icon="clock-rotate-left"
              message="Your unsaved marks have been recovered."
            />
          </View>
        )}
        {errorMessage !== undefined && (
          <View style={[styles.banner, styles.error]}>
            <Banner
              tone="error"
              message={errorMessage}
              action={{ label: 'Try again', onPress: saveMarkup }}
            />
          </View>
        )}
      </MarkupLayout>
      {isDiscarding && (
        <DiscardDialog
          message="Your changes to the marks will not be saved. The photo is kept."
          onDiscard={removeDraftAndClose}
          onCancel={() => setIsDiscarding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  banner: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.maxColumnWidth,
    padding: GUTTER,
  },
  notice: { top: 0, pointerEvents: 'none' },
  error: { bottom: 0 },
});
