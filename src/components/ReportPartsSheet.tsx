import type { ReactElement } from 'react';
import { describeIssueRange, describeSize } from 'src/domain/reportLabels';
import type { ReportSender } from 'src/hooks/useReportSender';
import { Badge } from './Badge';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { Typography } from './Typography';

const ACTION_TEXTS = {
  share: {
    title: 'Share in parts',
    advice: 'Send each part separately.',
    icon: 'arrow-up-from-bracket',
  },
  mail: {
    title: 'E-mail in parts',
    advice: 'Send each part separately.',
    icon: 'envelope',
  },
  print: {
    title: 'Print in parts',
    advice: 'Print each part in turn.',
    icon: 'print',
  },
} as const;

/** Open while `sender` has a request for a split report. */
export function ReportPartsSheet({
  sender: { splitRequest, sharedParts, sendParts, clearSplitRequest },
}: {
  sender: ReportSender;
}): ReactElement | null {
  if (!splitRequest) {
    return null;
  }
  const { parts } = splitRequest.report;
  const { title, advice, icon } = ACTION_TEXTS[splitRequest.action];
  return (
    <BottomSheet title={title} onClose={clearSplitRequest}>
      <Typography color="mutedForeground">
        This report is too large for one e-mail, so it is split into{' '}
        {parts.length} PDFs. {advice}
      </Typography>
      <ListCard>
        {parts.map(part => (
          <ListRow
            key={part.number}
            leading={<IconTile icon={icon} />}
            title={`Part ${part.number}`}
            subtitle={`${describeIssueRange(part)}\n${describeSize([part])}`}
            trailing={
              sharedParts.includes(part) && (
                <Badge label="Shared" icon="check" tone="primary" />
              )
            }
            hasChevron
            onPress={() => sendParts(splitRequest, [part])}
          />
        ))}
      </ListCard>
      {splitRequest.action === 'share' && (
        <>
          <Button
            label="Share all parts together"
            variant="secondary"
            onPress={() => sendParts(splitRequest, parts)}
          />
          <Typography variant="secondary" color="mutedForeground" isCentered>
            For cloud storage or nearby transfer
          </Typography>
        </>
      )}
    </BottomSheet>
  );
}
