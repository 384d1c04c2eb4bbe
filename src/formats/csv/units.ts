/** Units of one quantity, each as a multiple of the smallest, so that a conversion is one exact operation. */
const UNIT_FAMILIES: readonly Readonly<Record<string, number>>[] = [
  { µs: 1, us: 1, ms: 1e3, s: 1e6, sec: 1e6, seconds: 1e6, min: 60e6, h: 3600e6 },
  { mA: 1, A: 1e3, kA: 1e6 },
  { mV: 1, V: 1e3, kV: 1e6 },
  { mW: 1, W: 1e3, kW: 1e6, MW: 1e9 },
  { var: 1, kvar: 1e3, Mvar: 1e6 },
  { VA: 1, kVA: 1e3, MVA: 1e6 },
  { Wh: 1, kWh: 1e3, MWh: 1e6 },
  { varh: 1, kvarh: 1e3, Mvarh: 1e6 },
];

function getUnitFamily(unit: string): Readonly<Record<string, number>> {
  return UNIT_FAMILIES.find((units) => unit in units) ?? { [unit]: 1 };
}

export interface UnitConversion {
  /** The standard spelling of the source unit: "kW" for "KW". */
  sourceUnit: string;
  convert: (value: number) => number;
}

/** Returns the units that convert to `unit`, itself included. */
export function listConvertibleUnits(unit: string): string[] {
  return Object.keys(getUnitFamily(unit));
}

/** Returns null when `sourceUnit` is not a unit of the same quantity as `targetUnit`, or could be two of them ("mw"). */
export function findUnitConversion(sourceUnit: string, targetUnit: string): UnitConversion | null {
  const family = getUnitFamily(targetUnit);
  const foldCase = (unit: string): string => unit.normalize('NFKC').toLowerCase().replace(/\s/g, '');
  const matches = Object.entries(family).filter(([unit]) => foldCase(unit) === foldCase(sourceUnit));
  const match = matches.length === 1 ? matches[0] : matches.find(([unit]) => unit === sourceUnit);
  const targetSize = family[targetUnit];
  if (match === undefined || targetSize === undefined) return null;
  const [spelling, sourceSize] = match;
  return {
    sourceUnit: spelling,
    convert: (value) =>
      sourceSize >= targetSize ? value * (sourceSize / targetSize) : value / (targetSize / sourceSize),
  };
}
