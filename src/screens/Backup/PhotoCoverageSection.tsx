import type { ReactElement } from 'react';
import { ListCard } from 'src/components/ListCard';
import { ListRow, type ListRowProps } from 'src/components/ListRow';
import { Section } from 'src/components/Section';
import { formatNumber } from 'src/domain/text';
import type { PhotoCounts, PhotoSource } from 'src/types/backup';

const ROWS: (ListRowProps & { source: PhotoSource })[] = [
  {
    source: 'original',
    icon: 'images',
    title: 'Full size',
    subtitle: 'Restored exactly as you took them',
  },
  {
    source: 'uploaded',
    icon: 'arrows-rotate',
    title: 'In your account',
    subtitle: 'Downloaded again at full size',
  },
  {
    source: 'reduced',
    icon: 'compress',
    title: 'Reduced copies',
    subtitle: 'Smaller, but sharp enough for reports',
  },
  {
    source: 'missing',
    icon: 'triangle-exclamation',
    iconColor: 'warning',
    title: 'Not covered',
    subtitle: 'At risk until they have synced',
  },
];

/** Shows the photo count of each source that a restore would use. */
export function PhotoCoverageSection({
  photoCounts,
}: {
  photoCounts: PhotoCounts;
}): ReactElement | null {
  const rows = ROWS.filter(({ source }) => photoCounts[source] > 0);
  return rows.length === 0 ? null : (
    <Section title="Photos">
      <ListCard>
        {rows.map(({ source, ...row }) => (
          <ListRow
            key={source}
            {...row}
            value={formatNumber(photoCounts[source])}
          />
        ))}
      </ListCard>
    </Section>
  );
}
