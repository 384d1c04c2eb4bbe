import { act, renderHook } from '@testing-library/react-native';

import { createMotorRecording } from '../../../test/helpers/motorRecording';
import { useAnalysis } from './useAnalysis';

beforeEach(() => jest.useFakeTimers());

test('analyzes a trip in the first render', () => {
  const { result } = renderHook(useAnalysis, { initialProps: createMotorRecording(3000) });

  expect(result.current.finding.cause).toBe('none');
});

test('analyzes a long recording after the first render', async () => {
  const { result } = renderHook(useAnalysis, { initialProps: createMotorRecording(60_001) });
  expect(result.current).toBeNull();

  await act(() => jest.runAllTimersAsync());

  expect(result.current.finding.cause).toBe('none');
});
