import type { Phase } from './measurement';
import type { Channel } from './recording';

export type Quantity = 'current' | 'voltage' | 'active_power' | 'reactive_power' | 'apparent_power' | 'other';

/** What a channel measures. */
export interface ChannelRole {
  quantity: Quantity;
  /** The first phase of a line voltage (A for UAB). Null for totals, neutral, zero sequence and unlabelled channels. */
  phase: Phase | null;
  isLineVoltage: boolean;
  /** The factor from the channel's unit to A, V, W, var or VA; 1 when the unit is missing or unknown. */
  scale: number;
}

type ChannelLabel = Pick<Channel, 'name' | 'unit' | 'phaseId'>;

const QUANTITY_PATTERNS: readonly { quantity: Quantity; unit: RegExp; name: RegExp }[] = [
  { quantity: 'current', unit: /^(a|amps?|amperes?|а)$/, name: /\bcurrent\b|\b3?i ?(l?[0-3]|[abcrstuvwng])\b/ },
  {
    quantity: 'voltage',
    unit: /^(v|volts?|в)$/,
    name: /\bvoltage\b|\b3?[uv] ?(l?[0-3]|[abcrst]?n|[abcrst]|ab|bc|ca|12|23|31)\b/,
  },
  { quantity: 'reactive_power', unit: /^(vars?|вар)$/, name: /^q$|\breactive power\b/ },
  { quantity: 'apparent_power', unit: /^(va|ва)$/, name: /^s$|\bapparent power\b/ },
  { quantity: 'active_power', unit: /^(w|watts?|вт)$/, name: /^p$|\bactive power\b/ },
];

/** Case-sensitive, because "m" is milli and "M" is mega. The last key is Cyrillic. */
const PREFIX_SCALES: Readonly<Record<string, number>> = { m: 1e-3, k: 1e3, K: 1e3, M: 1e6, к: 1e3 };

/** Cyrillic letters that recorders use in place of the Latin phase letters that they resemble. */
const LATIN_BY_CYRILLIC: Readonly<Record<string, string>> = { а: 'a', в: 'b', с: 'c' };

const PHASE_SYMBOLS: readonly { phase: Phase; symbols: string }[] = [
  { phase: 'A', symbols: 'a1ru' },
  { phase: 'B', symbols: 'b2sv' },
  { phase: 'C', symbols: 'c3tw' },
];

// Each pattern captures the phase symbol, and is applied to the result of normalizeLabel.
const NEUTRAL_NAME = /\b3?[iuv] ?[0onge]\b|\b(neutral|earth|ground|residual|zero|seq|sequence)\b/;
const NEUTRAL_PHASE_ID = /^[0nge]$/;
const LINE_VOLTAGE = /\b(?:[uv] ?)?(?=a ?b|b ?c|c ?a|ac|rs|st|tr|12|23|31|l[123] ?l[123])l?(\w) ?l?[abc123rst]\b/;
const PHASE_ID = /^(?:phase |l)?([abc123rstuvw]) ?[ng]?$/;
const PHASE_NAMES = [
  /\b[iuv]l?([abc123rstuvw])[neg]?\d?\b/,
  /\b(?:phase|ph|line|l) ?([abc123rstuvw])\b/,
  /\b(?:current|voltage|amps|volts|[iuv]) ([abc123rstuvw])n?\b/,
  /\b([abc]) (?:phase|current|voltage|amps|volts)\b/,
  /^([abc])$/,
];

/** Returns lower-case Latin words and digits separated by single spaces, without "rms". */
function normalizeLabel(label: string): string {
  return label
    .toLowerCase()
    .replace(/[авс]/g, (letter) => LATIN_BY_CYRILLIC[letter] ?? letter)
    .replace(/rms|[^a-z0-9]/g, ' ')
    .replace(/ +/g, ' ')
    .trim();
}

function findQuantityByUnit(unit: string): Quantity | undefined {
  return QUANTITY_PATTERNS.find((patterns) => patterns.unit.test(unit.toLowerCase()))?.quantity;
}

function identifyQuantity({ name, unit }: ChannelLabel): Pick<ChannelRole, 'quantity' | 'scale'> {
  const bareUnit = unit.replace(/rms|[\s_.]/gi, '');
  const unprefixedQuantity = findQuantityByUnit(bareUnit);
  if (unprefixedQuantity) return { quantity: unprefixedQuantity, scale: 1 };

  const scale = PREFIX_SCALES[bareUnit.charAt(0)];
  const prefixedQuantity = findQuantityByUnit(bareUnit.slice(1));
  if (scale !== undefined && prefixedQuantity) return { quantity: prefixedQuantity, scale };

  // U+FFFD stands for a byte of a legacy code page. Any readable unit, such as the "°" of "Ia Angle", overrides the name.
  const isUnitMissing = bareUnit === '' || bareUnit.includes('\uFFFD');
  const namedQuantity = QUANTITY_PATTERNS.find((patterns) => patterns.name.test(normalizeLabel(name)))?.quantity;
  return { quantity: isUnitMissing && namedQuantity ? namedQuantity : 'other', scale: 1 };
}

function matchPhase(pattern: RegExp, label: string): Phase | null {
  const symbol = pattern.exec(label)?.[1];
  if (symbol === undefined) return null;
  return PHASE_SYMBOLS.find(({ symbols }) => symbols.includes(symbol))?.phase ?? null;
}

/** Returns true for a neutral, earth or sequence-component channel, such as "3I0" or "IN". */
export function isNeutralChannel({ name, phaseId = '' }: ChannelLabel): boolean {
  return NEUTRAL_PHASE_ID.test(normalizeLabel(phaseId)) || NEUTRAL_NAME.test(normalizeLabel(name));
}

/** Identifies `channel` from its unit, its COMTRADE phase field and its name, in that order of precedence. */
export function getChannelRole(channel: ChannelLabel): ChannelRole {
  const { quantity, scale } = identifyQuantity(channel);
  const role: ChannelRole = { quantity, scale, phase: null, isLineVoltage: false };
  if ((quantity !== 'current' && quantity !== 'voltage') || isNeutralChannel(channel)) return role;

  const name = normalizeLabel(channel.name);
  const phaseId = normalizeLabel(channel.phaseId ?? '');
  const linePhase = matchPhase(LINE_VOLTAGE, phaseId) ?? matchPhase(LINE_VOLTAGE, name);
  if (quantity === 'voltage' && linePhase) return { ...role, phase: linePhase, isLineVoltage: true };

  const namedPhase = PHASE_NAMES.map((pattern) => matchPhase(pattern, name)).find((phase) => phase !== null);
  return { ...role, phase: matchPhase(PHASE_ID, phaseId) ?? namedPhase ?? null };
}
