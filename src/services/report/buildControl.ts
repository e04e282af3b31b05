import { AppError } from 'src/domain/errors';

export interface BuildControl {
  signal?: { readonly aborted: boolean };
  /** `fraction` runs from 0 to 1. */
  onProgress?(fraction: number): void;
}

export function assertNotCancelled({ signal }: BuildControl): void {
  if (signal?.aborted) {
    throw new AppError(
      'cancelled',
      'signal.aborted=true',
      'The report was cancelled.',
    );
  }
}

/** Returns the control of a step that spans `start` to `end` of the progress. */
export function createStepControl(
  { signal, onProgress }: BuildControl,
  start: number,
  end: number,
): BuildControl {
  return {
    signal,
    onProgress: fraction => onProgress?.(start + (end - start) * fraction),
  };
}
