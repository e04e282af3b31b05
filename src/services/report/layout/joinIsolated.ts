import { joinDetails } from 'src/domain/text';

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF]/;
const LEFT_TO_RIGHT_MARK = '\u200E';

/** Like joinDetails, but an Arabic or Hebrew name cannot reorder what follows. */
export function joinIsolated(parts: (string | null)[]): string {
  return joinDetails(
    parts.map(part =>
      part && RIGHT_TO_LEFT_PATTERN.test(part)
        ? LEFT_TO_RIGHT_MARK + part + LEFT_TO_RIGHT_MARK
        : part,
    ),
  );
}
