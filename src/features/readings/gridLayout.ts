import { TYPOGRAPHY } from '@/ui/theme';

/** Largest first. */
const VALUE_VARIANTS = ['display', 'value', 'valueSmall', 'row'] as const;

export type ValueVariant = (typeof VALUE_VARIANTS)[number];

/** Inter's approximate advance widths, in em. */
const DIGIT_WIDTH_EM = 0.65;
const SEPARATOR_WIDTH_EM = 0.27;
const UPPERCASE_WIDTH_EM = 0.85;
const LOWERCASE_WIDTH_EM = 0.53;

/** The mean width of a character of a caption such as "UAB 399.5 V". */
const CAPTION_CHARACTER_WIDTH_EM = 0.54;

/** Above this text size, stacking is preferred to the smallest variant, which would undo the user's setting. */
const MAX_COMPACT_FONT_SCALE = 1.2;

interface GridContent {
  values: readonly { number: string; unit: string }[];
  /** The captions that must each fit a column on one line. */
  captions: readonly string[];
  columnWidth: number;
  fontScale: number;
  maxVariant: ValueVariant;
}

function estimateWidth(number: string, unit: string, variant: ValueVariant): number {
  const separatorCount = number.replace(/[^.\s]/g, '').length;
  const numberEm = (number.length - separatorCount) * DIGIT_WIDTH_EM + separatorCount * SEPARATOR_WIDTH_EM;
  const uppercaseCount = unit.replace(/[^A-Z]/g, '').length;
  const unitEm =
    SEPARATOR_WIDTH_EM + uppercaseCount * UPPERCASE_WIDTH_EM + (unit.length - uppercaseCount) * LOWERCASE_WIDTH_EM;
  return numberEm * TYPOGRAPHY[variant].fontSize + unitEm * TYPOGRAPHY.caption.fontSize;
}

/** Returns the largest text variant at which every value fits its column, or null when the values need a row each. */
export function selectColumnVariant({
  values,
  captions,
  columnWidth,
  fontScale,
  maxVariant,
}: GridContent): ValueVariant | null {
  const captionCharacterWidth = CAPTION_CHARACTER_WIDTH_EM * TYPOGRAPHY.caption.fontSize * fontScale;
  if (captions.some((caption) => caption.length * captionCharacterWidth > columnWidth)) return null;

  const candidates = VALUE_VARIANTS.slice(
    VALUE_VARIANTS.indexOf(maxVariant),
    fontScale > MAX_COMPACT_FONT_SCALE ? -1 : undefined,
  );
  const fitsColumns = (variant: ValueVariant): boolean =>
    values.every(({ number, unit }) => estimateWidth(number, unit, variant) * fontScale <= columnWidth);
  return candidates.find(fitsColumns) ?? null;
}
