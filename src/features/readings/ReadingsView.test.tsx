import { render, screen } from '@testing-library/react-native';

import { OVER_RANGE } from '@/domain/measurement';

import { ReadingsView } from './ReadingsView';

const STATUS = {
  ...{ iA: 12.34, iB: 12.51, iC: 12.1, uA: 230.4, uB: 229.1, uC: 231.2, uAB: 462, uBC: 463, uCA: 455 },
  ...{ p: 7.23, q: 4.48, s: 8.51, pf: 0.85, energyActive: 18402.6, energyReactive: 11377 },
};

function renderReadings(overrides = {}, ratedCurrentA = null) {
  render(<ReadingsView status={{ ...STATUS, ...overrides }} ratedCurrentA={ratedCurrentA} />);
}

test('shows every value with its unit', () => {
  renderReadings();

  expect(screen.getAllByLabelText(/: /).map((cell) => cell.props['aria-label'].replace(/\s/g, ' '))).toEqual([
    'IA: 12.34 A',
    'IB: 12.51 A',
    'IC: 12.10 A',
    'UA: 230.4 V. UAB: 462.0 V',
    'UB: 229.1 V. UBC: 463.0 V',
    'UC: 231.2 V. UCA: 455.0 V',
    'Power factor: 0.85',
    'Active P: 7.23 kW',
    'Reactive Q: 4.48 kvar',
    'Total S: 8.51 kVA',
    'Active energy: 18 402.6 kWh',
    'Reactive energy: 11 377.0 kvarh',
  ]);
});

test('omits the line voltages where the device provides none', () => {
  renderReadings({ uAB: null, uBC: null, uCA: null });

  expect(screen.queryByText(/UAB/)).toBeNull();
});

test('shows "—" for the power factor when S is 0', () => {
  renderReadings({ p: 0, q: 0, s: 0, pf: null });

  expect(screen.getByLabelText(/^Power factor/)).toHaveTextContent('Power factor—');
});

test('shows "Not measured" for one channel of a card', () => {
  renderReadings({ q: null });

  expect(screen.getByLabelText(/^Reactive Q/)).toHaveTextContent('Reactive QNot measured');
});

test('shows "Over range" for a saturated current, and no load', () => {
  renderReadings({ iB: OVER_RANGE }, 14);

  expect(screen.getByText('Over range')).toBeOnTheScreen();
  expect(screen.queryByText(/of rated/)).toBeNull();
});

test('shows the load as a percentage of the rated current', () => {
  renderReadings({}, 14);

  expect(screen.getByText('88% of rated')).toBeOnTheScreen();
});

test('shows the current unbalance, and the voltage unbalance of the line voltages', () => {
  renderReadings();

  expect(screen.getByText('Unbalance 1.8%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Unbalance 1.1%, high')).toBeOnTheScreen();
});

test('shows no number for a stale status', () => {
  render(<ReadingsView status={null} ratedCurrentA={14} />);

  expect(screen.queryByText(/\d/)).toBeNull();
});
