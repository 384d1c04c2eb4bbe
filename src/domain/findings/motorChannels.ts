import { getChannelRole, isNeutralChannel, type ChannelRole, type Quantity } from '../channelRole';
import type { Phase } from '../measurement';
import type { Channel } from '../recording';

export type IdentifiedChannel = Channel & ChannelRole;

/** The channels that analysis reads. */
export interface MotorChannels {
  currents: Record<Phase, IdentifiedChannel>;
  voltages: Partial<Record<Phase, IdentifiedChannel>>;
  activePower: IdentifiedChannel | undefined;
  reactivePower: IdentifiedChannel | undefined;
  apparentPower: IdentifiedChannel | undefined;
}

function findPhaseChannels(channels: readonly IdentifiedChannel[]): Partial<Record<Phase, IdentifiedChannel>> {
  const findChannel = (phase: Phase): IdentifiedChannel | undefined =>
    channels.find((channel) => channel.phase === phase);
  return { A: findChannel('A'), B: findChannel('B'), C: findChannel('C') };
}

function selectCurrents(currents: readonly IdentifiedChannel[]): MotorChannels['currents'] | null {
  const { A, B, C } = findPhaseChannels(currents);
  if (A && B && C) return { A, B, C };

  // Where labels are unreadable or use other letters, recorders still list each set of three currents in phase order.
  const [first, second, third] = currents;
  return first && second && third && currents.length % 3 === 0 ? { A: first, B: second, C: third } : null;
}

function selectVoltages(voltages: readonly IdentifiedChannel[]): MotorChannels['voltages'] {
  const connected = voltages.filter(({ phase, values }) => phase !== null && values.some((value) => value > 0));
  const phaseVoltages = connected.filter(({ isLineVoltage }) => !isLineVoltage);
  return findPhaseChannels(phaseVoltages.length > 0 ? phaseVoltages : connected);
}

/** Selects the first three-phase set of `channels`, or returns null when it has no three phase currents. */
export function selectMotorChannels(channels: readonly Channel[]): MotorChannels | null {
  const identified = channels
    .filter((channel) => !isNeutralChannel(channel))
    .map((channel) => ({ ...channel, ...getChannelRole(channel) }));
  const filterChannels = (quantity: Quantity): IdentifiedChannel[] =>
    identified.filter((channel) => channel.quantity === quantity);
  // Several channels of one kind of power are per-phase values, not the total.
  const findTotal = (quantity: Quantity): IdentifiedChannel | undefined => {
    const powers = filterChannels(quantity);
    return powers.length === 1 ? powers[0] : undefined;
  };

  const currents = selectCurrents(filterChannels('current'));
  if (!currents) return null;
  return {
    currents,
    voltages: selectVoltages(filterChannels('voltage')),
    activePower: findTotal('active_power'),
    reactivePower: findTotal('reactive_power'),
    apparentPower: findTotal('apparent_power'),
  };
}
