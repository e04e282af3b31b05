import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ReportBuild } from 'src/hooks/useReportBuild';
import type { ReportSender, SendAction } from 'src/hooks/useReportSender';

interface PendingSend {
  pendingAction: SendAction | undefined;
  /** Sends the report as soon as the PDF matches the options on screen. */
  requestSend(action: SendAction): void;
}

/**
 * A request is dropped when the build fails or is cancelled, the content
 * changes again, or the user leaves the screen.
 */
export function usePendingSend(
  { state, contents, restart }: ReportBuild,
  sender: ReportSender,
): PendingSend {
  const isFocused = useIsFocused();
  const sendReport = useEffectEvent(sender.sendReport);
  const [request, setRequest] = useState<{
    action: SendAction;
    contents: ReportBuild['contents'];
  }>();

  useEffect(() => {
    const isCurrent = isFocused && request?.contents === contents;
    if (isCurrent && state.status === 'building') {
      return;
    }
    setRequest(undefined);
    if (isCurrent && state.status === 'ready') {
      sendReport({ action: request.action, report: state.reports[0] });
    }
  }, [contents, isFocused, request, state]);

  return {
    pendingAction: request?.action,
    requestSend(action) {
      if (state.status === 'failed' || state.status === 'cancelled') {
        restart();
      }
      setRequest({ action, contents });
    },
  };
}
