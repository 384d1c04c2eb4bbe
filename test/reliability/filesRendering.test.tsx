import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime, pressButton, renderConnectedApp } from '../helpers/renderApp';

const mockOnRender = jest.fn();
jest.mock('@/features/files/FilesScreen', () => {
  const { Profiler } = jest.requireActual('react');
  const { FilesScreen } = jest.requireActual('@/features/files/FilesScreen');
  return {
    FilesScreen: () => (
      <Profiler id="files" onRender={mockOnRender}>
        <FilesScreen />
      </Profiler>
    ),
  };
});

test('Files renders nothing on a status update', async () => {
  const { device } = await renderConnectedApp();
  await pressButton('Save status');
  act(() => router.push('/files'));
  // The toast is part of the screen, so its removal is a render.
  await advanceTime(5000);
  expect(screen.queryByText('Saved to files')).toBeNull();
  expect(screen.getByLabelText(/^Actions for Status/)).toBeOnTheScreen();
  expect(mockOnRender).toHaveBeenCalled();
  mockOnRender.mockClear();
  device.requests.length = 0;

  await advanceTime(3000);

  expect(device.requests.filter(({ command }) => command === 'getStatus')).toHaveLength(3);
  expect(mockOnRender).not.toHaveBeenCalled();
});
