import { act, renderHook } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { useKeepAwakeWhile } from './useKeepAwakeWhile';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

test('keeps the screen on when it is activated again before the previous deactivation', async () => {
  const activeTags = new Set();
  activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
  const { rerender } = renderHook(useKeepAwakeWhile, { initialProps: true });

  rerender(false);
  rerender(true);
  await act(async () => {});

  expect(activeTags.size).toBe(1);
});
