import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from 'src/components/Banner';
import { useDraft } from 'src/hooks/useDraft';
import { useServices } from 'src/hooks/useServices';

interface EditorBannersProps {
  issueId: string;
  isDeleted: boolean;
  canEdit: boolean;
}

/** Shows the most important condition of the issue being edited. */
export function EditorBanners({
  issueId,
  isDeleted,
  canEdit,
}: EditorBannersProps): ReactElement | null {
  const { unstoredDrafts } = useServices().drafts;
  const isUnstored = useStore(unstoredDrafts, drafts => issueId in drafts);
  const hasDraft = useDraft(issueId) !== undefined;
  const [isRecovered, setIsRecovered] = useState(hasDraft);
  if (isRecovered && !hasDraft) {
    setIsRecovered(false);
  }

  if (!canEdit) {
    return (
      <Banner
        tone="neutral"
        icon="eye"
        message="You can view this issue, but not change it."
      />
    );
  }
  if (isUnstored) {
    return (
      <Banner
        tone="error"
        title="Storage is full"
        message="Your changes are kept only while the app is open. Free up some space, then save."
      />
    );
  }
  if (isDeleted) {
    return (
      <Banner
        tone="warning"
        title="This issue has been deleted"
        message="Your changes are still here. Save to keep them as a new issue."
      />
    );
  }
  return isRecovered ? (
    <Banner
      tone="info"
      icon="clock-rotate-left"
      message="Your unsaved changes have been recovered."
    />
  ) : null;
}
