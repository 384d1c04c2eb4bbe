import { act, render, screen } from '@testing-library/react-native';

import { showError, showSuccess } from './toast';
import { ToastBar } from './ToastBar';
import { ToastProvider } from './ToastProvider';

/** Shows an error 1 ms before a success toast expires. The expiry is due before React renders the error. */
function showErrorAtExpiry() {
  render(
    <ToastProvider>
      <ToastBar />
    </ToastProvider>,
  );
  act(() => showSuccess('Start accepted'));
  act(() => jest.advanceTimersByTime(2999));
  act(() => {
    showError('Stop refused');
    jest.advanceTimersByTime(1);
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("the previous toast's expiry does not hide a new toast", () => {
  showErrorAtExpiry();

  act(() => jest.advanceTimersByTime(6999));

  expect(screen.getByRole('alert')).toHaveTextContent('Stop refused');
});

test('a toast that replaces another expires after its own visibility time', () => {
  showErrorAtExpiry();

  act(() => jest.advanceTimersByTime(7000));

  expect(screen.queryByRole('alert')).toBeNull();
});
