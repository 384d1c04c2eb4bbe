import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { analyzeRecording } from '@/domain/findings/analyzeRecording';
import { SheetHost } from '@/ui/SheetHost';

import { createStagedRecording, FAULT_STAGES, RUNNING } from '../../../../test/helpers/findings/stagedRecording';
import { FindingCard } from './FindingCard';

const SUMMARY = /IB fell from 12.5\sA/;

function renderCard({ stages = FAULT_STAGES.phase_loss, deviceCause = null, height = 844, fontScale = 1 } = {}) {
  Dimensions.set({ window: { width: 390, height, scale: 2, fontScale } });
  render(
    <SheetHost>
      <FindingCard finding={analyzeRecording(createStagedRecording(stages))} deviceCause={deviceCause} />
    </SheetHost>,
  );
}

function openSheet() {
  fireEvent.press(screen.getByRole('button', { name: /What to check$/ }));
}

test('shows the finding with its numbers', () => {
  renderCard();

  expect(screen.getByText(/^Phase B was open/)).toBeOnTheScreen();
  expect(screen.getByText(SUMMARY)).toBeOnTheScreen();
});

test('shows the cause that the device gave when it differs, also on a small screen', () => {
  renderCard({ deviceCause: 'overload', height: 568 });

  expect(screen.getByText('The device reported: overload.')).toBeOnTheScreen();
});

test.each([
  ['a small screen', { height: 568 }],
  ['large text', { fontScale: 1.5 }],
])('moves the summary to the sheet for %s', (_, window) => {
  renderCard(window);
  expect(screen.queryByText(SUMMARY)).toBeNull();

  openSheet();

  expect(screen.getByText(SUMMARY)).toBeOnTheScreen();
});

test('opens the checks, with the isolation warning', () => {
  renderCard();

  openSheet();

  expect(screen.getByText(/^The contactor pole/)).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/^Isolate and lock out/);
});

test('gives screen readers each measured value before and during the fault', () => {
  renderCard();

  openSheet();

  expect(screen.getByLabelText(/^IA: 12.5\sA before, 21.3\sA during$/)).toBeOnTheScreen();
});

test('closes the sheet', () => {
  renderCard();
  openSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.queryByText(/^The contactor pole/)).toBeNull();
});

test('offers details in place of checks for a healthy recording', () => {
  renderCard({ stages: [RUNNING] });

  expect(screen.getByRole('button', { name: /^No motor fault found.*Details$/ })).toBeOnTheScreen();
});
