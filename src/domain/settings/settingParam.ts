import type { DeviceType } from '../device';
import { getSettingDefinition, getSettingDefinitions } from './catalogue';
import { SETTING_GROUP_LABELS, type SettingDefinition } from './settingDefinition';
import type { SettingRange } from './settingRecord';

/** The catalogue's groups, then the group of the codes that it lacks. */
export const DISPLAY_GROUP_LABELS = { ...SETTING_GROUP_LABELS, other: 'Other' } as const;

export type DisplayGroup = keyof typeof DISPLAY_GROUP_LABELS;

export const DISPLAY_GROUPS = Object.keys(DISPLAY_GROUP_LABELS) as DisplayGroup[];

export interface SettingIdentity {
  code: number;
  name: string;
  group: DisplayGroup;
  /** Null for a code that the catalogue lacks. Such a setting is read-only. */
  definition: SettingDefinition | null;
}

/** One setting of the connected device. Every value is a scaled integer. */
export interface SettingParam extends SettingIdentity, SettingRange {
  /** The value that the device reported. Null from the start of a write until its read-back. */
  value: number | null;
  pendingValue: number | null;
  /** The value of an earlier write that the read-back did not find. */
  notAppliedValue: number | null;
}

export function identifySetting(deviceType: DeviceType, code: number): SettingIdentity {
  const definition = getSettingDefinition(deviceType, code);
  return { code, name: definition?.name ?? `Setting ${code}`, group: definition?.group ?? 'other', definition };
}

/** Adds its identity to each item, and returns them in catalogue order, with the unknown codes last. */
export function identifySettings<Item extends { code: number }>(
  deviceType: DeviceType,
  items: readonly Item[],
): (Item & SettingIdentity)[] {
  const definitions = getSettingDefinitions(deviceType);
  const getSortIndex = ({ code, definition }: SettingIdentity): number =>
    definition === null ? definitions.length + code : definitions.indexOf(definition);
  return items
    .map((item) => ({ ...item, ...identifySetting(deviceType, item.code) }))
    .sort((first, second) => getSortIndex(first) - getSortIndex(second));
}

/** Returns the groups that have a setting, in display order. */
export function groupSettings<Setting extends SettingIdentity>(
  settings: readonly Setting[],
): { group: DisplayGroup; settings: Setting[] }[] {
  return DISPLAY_GROUPS.map((group) => ({
    group,
    settings: settings.filter((setting) => setting.group === group),
  })).filter((entry) => entry.settings.length > 0);
}

/** Returns the settings whose name has every word of `query`, then those that match with their group and help text. */
export function searchSettings<Setting extends SettingIdentity>(
  settings: readonly Setting[],
  query: string,
): Setting[] {
  const words = query.toLowerCase().split(/[\s-]+/);
  const hasEveryWord = (text: string): boolean => words.every((word) => text.toLowerCase().includes(word));
  const nameMatches = settings.filter(({ name }) => hasEveryWord(name));
  const textMatches = settings.filter(({ name, group, definition }) =>
    hasEveryWord(`${name} ${DISPLAY_GROUP_LABELS[group]} ${definition?.help ?? ''}`),
  );
  return [...new Set([...nameMatches, ...textMatches])];
}
