import { useState } from 'react';
import { hasErrorCode } from 'src/domain/errors';
import type { Report, ReportPart } from 'src/types/report';
import { showError } from './toasts';
import { useServices } from './useServices';

export type SendAction = 'share' | 'mail' | 'print';

export interface SendRequest {
  action: SendAction;
  report: Report;
}

export interface ReportSender {
  /** The request whose system dialog is opening or open. */
  activeRequest: SendRequest | null;
  /** The request for a split report, whose parts the user is choosing. */
  splitRequest: SendRequest | null;
  /** The parts that were shared from this screen. */
  sharedParts: ReportPart[];
  /** Sends a report of one part at once; otherwise sets `splitRequest`. */
  sendReport(request: SendRequest): void;
  sendParts(request: SendRequest, parts: ReportPart[]): Promise<void>;
  clearSplitRequest(): void;
}

/** `onMissingFile` runs when the system has purged a preview from the cache. */
export function useReportSender(onMissingFile?: () => void): ReportSender {
  const { reports } = useServices();
  const [activeRequest, setActiveRequest] = useState<SendRequest | null>(null);
  const [splitRequest, setSplitRequest] = useState<SendRequest | null>(null);
  const [sharedParts, setSharedParts] = useState<ReportPart[]>([]);

  async function sendParts(
    request: SendRequest,
    parts: ReportPart[],
  ): Promise<void> {
    if (activeRequest) {
      return;
    }
    setActiveRequest(request);
    const { action, report } = request;
    try {
      if (action === 'print') {
        await reports.printReport(report, parts[0]);
      } else if (await reports.shareReport(report, parts, action === 'mail')) {
        setSharedParts(earlierParts => [...earlierParts, ...parts]);
      }
    } catch (error) {
      showError(error);
      if (hasErrorCode(error, 'report_missing')) {
        setSplitRequest(null);
        onMissingFile?.();
      }
    } finally {
      setActiveRequest(null);
    }
  }

  return {
    activeRequest,
    splitRequest,
    sharedParts,
    sendParts,
    sendReport(request) {
      if (request.report.parts.length > 1) {
        setSplitRequest(request);
      } else {
        sendParts(request, request.report.parts);
      }
    },
    clearSplitRequest: () => setSplitRequest(null),
  };
}
