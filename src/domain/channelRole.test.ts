import { getChannelRole } from './channelRole';

test.each([
  ['IA', 'A', 'current', 1],
  ['IA', 'kA', 'current', 1e3],
  ['IA', 'mA', 'current', 1e-3],
  ['IA', 'A rms', 'current', 1],
  ['IA', '', 'current', 1],
  ['Ia', 'кА', 'current', 1e3],
  ['Uab', '\uFFFD', 'voltage', 1],
  ['VA', 'KV', 'voltage', 1e3],
  ['P', 'kW', 'active_power', 1e3],
  ['P', 'MW', 'active_power', 1e6],
  ['Q', 'kVAr', 'reactive_power', 1e3],
  ['S', 'kVA', 'apparent_power', 1e3],
  ['J1 Ia Angle', '°', 'other', 1],
  ['F', 'Hz', 'other', 1],
  ['Temperature', '', 'other', 1],
])('identifies %s in "%s" as %s with scale %d', (name, unit, quantity, scale) => {
  expect(getChannelRole({ name, unit })).toMatchObject({ quantity, scale });
});

test.each([
  ['IA', 'IB', 'IC'],
  ['Ia1', 'Ib1', 'Ic1'],
  ['IL1', 'IL2', 'IL3'],
  ['I1', 'I2', 'I3'],
  ['IR', 'IS', 'IT'],
  ['I_U', 'I_V', 'I_W'],
  ['IArms', 'IBrms', 'ICrms'],
  ['Current A', 'Current B', 'Current C'],
  ['Phase A current', 'Phase B current', 'Phase C current'],
  ['L1 current', 'L2 current', 'L3 current'],
  ['J1 -IA', 'J1 -IB', 'J1 -IC'],
  ['2号主变_Ia', '2号主变_Ib', '2号主变_Ic'],
  ['IA ВН', 'IВ ВН', 'IС ВН'],
])('reads the phases of %s, %s and %s', (...names) => {
  expect(names.map((name) => getChannelRole({ name, unit: 'A' }).phase)).toEqual(['A', 'B', 'C']);
});

test.each([
  ['UAB', 'UBC', 'UCA'],
  ['U12', 'U23', 'U31'],
  ['UL1-L2', 'UL2-L3', 'UL3-L1'],
  ['Voltage A-B', 'Voltage B-C', 'Voltage C-A'],
])('identifies %s, %s and %s as line voltages', (...names) => {
  expect(names.map((name) => getChannelRole({ name, unit: 'V' }))).toMatchObject([
    { phase: 'A', isLineVoltage: true },
    { phase: 'B', isLineVoltage: true },
    { phase: 'C', isLineVoltage: true },
  ]);
});

test.each(['UA', 'Van', 'UL1', 'V1', '220kV母线I_Ua'])('identifies %s as the voltage of phase A', (name) => {
  expect(getChannelRole({ name, unit: 'V' })).toMatchObject({ phase: 'A', isLineVoltage: false });
});

test.each(['3I0', '3Io', 'I0', 'IN', 'K1 -IG', 'Neutral current', 'I2 neg seq'])('gives %s no phase', (name) => {
  expect(getChannelRole({ name, unit: 'A' }).phase).toBeNull();
});

test('prefers the phase field to the name', () => {
  expect(getChannelRole({ name: 'I1', unit: 'A', phaseId: 'C' }).phase).toBe('C');
});

test('uses the name when the phase field is not a phase', () => {
  expect(getChannelRole({ name: 'J1 Ib', unit: 'A', phaseId: '_' }).phase).toBe('B');
});
