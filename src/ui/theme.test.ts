import { THEMES, TONE_COLORS } from './theme';

const TONES = Object.values(TONE_COLORS);
const CONTENT_COLORS = ['text', 'phaseA', 'phaseB', 'phaseC', ...TONES.map(({ foreground }) => foreground)];

const TEXT_PAIRS = [
  ...CONTENT_COLORS.map((color) => [color, 'surface']),
  ...['text', ...TONES.map(({ foreground }) => foreground)].map((color) => [color, 'background']),
  ...TONES.map(({ foreground, tint }) => [foreground, tint]),
  ...TONES.map(({ solid }) => ['onSolid', solid]),
  ...['header', 'headerControl'].flatMap((background) => [
    ['onHeader', background],
    ['onHeaderSecondary', background],
  ]),
  ['text', 'surfaceMuted'],
  ['text', 'surfaceRaised'],
  ['onAccent', 'accent'],
  ['onAlarm', 'alarm'],
];

/** WCAG 2 relative luminance. */
function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(THEMES))('$scheme theme', ({ colors }) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test('an input outline has a contrast of at least 3', () => {
    expect(computeContrast(colors.borderStrong, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
