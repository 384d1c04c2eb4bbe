/** The groups in display order. */
export const SETTING_GROUP_LABELS = {
  protection: 'Protection',
  voltage: 'Voltage',
  current: 'Current',
  timers: 'Timers',
  communication: 'Communication',
} as const;

export type SettingGroup = keyof typeof SETTING_GROUP_LABELS;

export interface SettingOption {
  value: number;
  label: string;
  /** Replaces `label` in a list of the options. */
  shortLabel?: string;
}

/** What the app knows about a setting. The device reports its value and range. Every value is a scaled integer. */
export interface SettingDefinition {
  code: number;
  group: SettingGroup;
  name: string;
  /** Empty for a count, an enum or a bool. */
  unit: string;
  type: 'int' | 'decimal' | 'enum' | 'bool';
  /** The displayed value is the scaled integer divided by 10 to this power. */
  decimals: number;
  step: number;
  /** The allowed values of an enum or a bool; empty for a number. */
  options: readonly SettingOption[];
  help: string;
  /** The value that switches a protection off, or null when no value does. */
  protectionOffValue: number | null;
  /** True when a change can drop the Bluetooth link. */
  canDropLink: boolean;
  /** The code of a setting, in the same unit and scale, that must stay greater than this one. */
  upperBoundCode: number | null;
}

/** A catalogue entry before the defaults are applied. */
export type SettingDeclaration = Pick<SettingDefinition, 'code' | 'group' | 'name' | 'type' | 'help'> &
  Partial<SettingDefinition>;
