import { AppError } from 'src/domain/errors';
import { MAX_MARKUP_JSON_LENGTH } from 'src/domain/limits';
import type { Mark } from 'src/types/markup';

export function assertMarkupSize(markup: readonly Mark[]): void {
  const jsonLength = JSON.stringify(markup).length;
  if (jsonLength > MAX_MARKUP_JSON_LENGTH) {
    throw new AppError(
      'markup_too_large',
      `jsonLength=${jsonLength} exceeds MAX_MARKUP_JSON_LENGTH=${MAX_MARKUP_JSON_LENGTH}`,
      'This photo has too many marks. Remove some and try again.',
    );
  }
}
