import {
  DARK_COLORS,
  LIGHT_COLORS,
  TONE_COLORS,
  type ColorName,
} from './colors';

/** The relative luminance that WCAG 2 defines. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(contents: ColorName[], containers: ColorName[]) {
  return contents.flatMap(content =>
    containers.map(container => ({ content, container })),
  );
}

const TEXT_PAIRS = [
  ...Object.values(TONE_COLORS),
  ...combineColors(
    ['foreground', 'mutedForeground', 'primary', 'error', 'warning', 'info'],
    ['background', 'card'],
  ),
  ...combineColors(['foreground'], ['fill', 'selectedSegment']),
  ...combineColors(['mutedForeground'], ['errorContainer']),
  ...combineColors(['onPrimary'], ['primary']),
  ...combineColors(['onError'], ['error']),
  ...combineColors(
    ['onInverse', 'inversePrimary', 'inverseError'],
    ['inverse'],
  ),
  ...combineColors(
    ['onSummary', 'onSummaryMuted', 'summaryAccent', 'summaryError'],
    ['summary', 'summaryFill'],
  ),
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_, colors) => {
  it.each(TEXT_PAIRS)(
    'gives $content on $container a contrast of 4.5',
    ({ content, container }) => {
      expect(
        getContrast(colors[content], colors[container]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(['background', 'card'] as const)(
    'gives a field outline on %s a contrast of 3',
    container => {
      expect(
        getContrast(colors.inputOutline, colors[container]),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});
