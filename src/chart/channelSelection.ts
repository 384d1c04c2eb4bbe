import { getChannelRole, type ChannelRole, type Quantity } from '@/domain/channelRole';
import type { Channel } from '@/domain/recording';

export type ChannelGroup = 'currents' | 'voltages' | 'powers' | 'other';

/** In the order of the panes. */
export const CHANNEL_GROUPS: readonly ChannelGroup[] = ['currents', 'voltages', 'powers', 'other'];

/** More than these cannot be told apart on a phone. */
export const MAX_CHANNEL_COUNT = 12;
export const MAX_PANE_COUNT = 4;

const DEFAULT_CHANNELS_PER_GROUP = 3;

const GROUP_BY_QUANTITY: Record<Quantity, ChannelGroup> = {
  current: 'currents',
  voltage: 'voltages',
  active_power: 'powers',
  reactive_power: 'powers',
  apparent_power: 'powers',
  other: 'other',
};

export interface ChartChannel extends Channel {
  /** In `Recording.channels`. */
  index: number;
  role: ChannelRole;
  group: ChannelGroup;
  /** Channels with the same key share a value axis. */
  paneKey: string;
}

export function classifyChannels(channels: readonly Channel[]): ChartChannel[] {
  return channels.map((channel, index) => {
    const role = getChannelRole(channel);
    const group = GROUP_BY_QUANTITY[role.quantity];
    // kW, kvar and kVA have one scale and share a pane; A and kA do not.
    const paneKey = `${group}:${group === 'other' ? channel.unit : role.scale}`;
    return { ...channel, index, role, group, paneKey };
  });
}

export function getSelectedChannels(channels: readonly ChartChannel[], indexes: readonly number[]): ChartChannel[] {
  return CHANNEL_GROUPS.flatMap((group) =>
    channels.filter((channel) => channel.group === group && indexes.includes(channel.index)),
  );
}

/** Returns false when adding `channel` would exceed `MAX_CHANNEL_COUNT` or `MAX_PANE_COUNT`. */
export function canAddChannel(selected: readonly ChartChannel[], channel: ChartChannel): boolean {
  const paneKeys = new Set([...selected, channel].map(({ paneKey }) => paneKey));
  return selected.length < MAX_CHANNEL_COUNT && paneKeys.size <= MAX_PANE_COUNT;
}

function hasSignal({ values }: Channel): boolean {
  return values.some((value) => value !== 0 && !Number.isNaN(value));
}

/** Returns one channel of each phase, or else the first few. A recorder's unconnected inputs come last. */
function findMainChannels(channels: readonly ChartChannel[], group: ChannelGroup): ChartChannel[] {
  const members = channels.filter((channel) => channel.group === group);
  const phaseChannels = (['A', 'B', 'C'] as const).flatMap((phase) => {
    const candidates = members.filter(({ role }) => role.phase === phase);
    return candidates.length > 1 ? (candidates.find(hasSignal) ?? candidates.slice(0, 1)) : candidates;
  });
  // A single phase can be the only readable label of a three-phase set.
  const minPhaseCount = members.some(({ role }) => role.phase === null) ? 2 : 1;
  return phaseChannels.length >= minPhaseCount ? phaseChannels : members.slice(0, DEFAULT_CHANNELS_PER_GROUP);
}

/** Returns `indexes` plus those of the main channels of `group` that fit within the limits. */
export function addGroup(channels: readonly ChartChannel[], indexes: readonly number[], group: ChannelGroup): number[] {
  const selected = getSelectedChannels(channels, indexes);
  for (const channel of findMainChannels(channels, group)) {
    if (!selected.includes(channel) && canAddChannel(selected, channel)) selected.push(channel);
  }
  return selected.map(({ index }) => index);
}

/** Returns the main currents and voltages or, where there are none, the main channels of the first other group. */
export function selectDefaultChannels(channels: readonly ChartChannel[]): number[] {
  const indexes = addGroup(channels, addGroup(channels, [], 'currents'), 'voltages');
  const firstGroup = CHANNEL_GROUPS.find((group) => channels.some((channel) => channel.group === group));
  return indexes.length === 0 && firstGroup ? addGroup(channels, [], firstGroup) : indexes;
}
