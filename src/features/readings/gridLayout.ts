import { TYPOGRAPHY } from '@/ui/theme';

/** Largest first. */
const VALUE_VARIANTS = ['value', 'valueSmall', 'row'] as const;

export type ValueVariant = (typeof VALUE_VARIANTS)[number];

/** Upper bounds of Inter's advance widths, in em. */
const DIGIT_WIDTH_EM = 0.65;
const SEPARATOR_WIDTH_EM = 0.27;
const UNIT_LETTER_WIDTH_EM = 0.6;

interface GridContent {
  values: readonly { number: string; unit: string }[];
  columnWidth: number;
  fontScale: number;
  maxVariant: ValueVariant;
}

function estimateWidth(number: string, unit: string, variant: ValueVariant): number {
  const separatorCount = number.replace(/[^.\s]/g, '').length;
  const numberEm = (number.length - separatorCount) * DIGIT_WIDTH_EM + separatorCount * SEPARATOR_WIDTH_EM;
  const unitEm = SEPARATOR_WIDTH_EM + unit.length * UNIT_LETTER_WIDTH_EM;
  return numberEm * TYPOGRAPHY[variant].fontSize + unitEm * TYPOGRAPHY.caption.fontSize;
}

/** Returns the largest text variant at which every value fits its column, or null when the values need a row each. */
export function selectColumnVariant({ values, columnWidth, fontScale, maxVariant }: GridContent): ValueVariant | null {
  const candidates = VALUE_VARIANTS.slice(VALUE_VARIANTS.indexOf(maxVariant));
  const fitsColumns = (variant: ValueVariant): boolean =>
    values.every(({ number, unit }) => estimateWidth(number, unit, variant) * fontScale <= columnWidth);
  return candidates.find(fitsColumns) ?? null;
}
