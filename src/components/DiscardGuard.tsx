import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from 'src/hooks/useAppNavigation';
import { DiscardDialog } from './DiscardDialog';

interface DiscardGuardProps {
  isEnabled: boolean;
  message?: string;
}

/** While it is enabled, asks before the user leaves the screen. */
export function DiscardGuard({
  isEnabled,
  message,
}: DiscardGuardProps): ReactElement | null {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  return blockedAction ? (
    <DiscardDialog
      message={message}
      onDiscard={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(undefined)}
    />
  ) : null;
}
