import type { ReactElement } from 'react';
import { formatCount } from 'src/domain/text';
import { Banner } from './Banner';

interface MissingPhotosBannerProps {
  photoCount: number;
  onRetry(): void;
}

export function MissingPhotosBanner({
  photoCount,
  onRetry,
}: MissingPhotosBannerProps): ReactElement {
  const photos = formatCount(photoCount, 'photo');
  return (
    <Banner
      tone="warning"
      icon="image"
      title={`${photos} not on this device`}
      message="A placeholder is shown instead."
      action={{ label: 'Refresh', onPress: onRetry }}
    />
  );
}
