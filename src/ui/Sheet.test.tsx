import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';

import { ConfirmSheet } from './ConfirmSheet';
import { Sheet } from './Sheet';
import { SheetHost } from './SheetHost';
import { Text } from './Text';
import { TextField } from './TextField';

function RenameScreen({ children }) {
  const [isOpen, setIsOpen] = useState(true);
  const [name, setName] = useState('Pump');
  return (
    <SheetHost>
      <Text>Background</Text>
      {isOpen && (
        <ConfirmSheet
          title="Rename"
          confirmLabel="Clear"
          onConfirm={() => setName('')}
          onCancel={() => setIsOpen(false)}
        >
          <TextField label="Name" value={name} onChangeText={setName} />
        </ConfirmSheet>
      )}
      {children}
    </SheetHost>
  );
}

afterEach(() => jest.restoreAllMocks());

test('hides the background from screen readers', () => {
  render(<RenameScreen />);

  expect(screen.queryByText('Background')).toBeNull();
});

test('closes on a tap of the backdrop', () => {
  render(<RenameScreen />);

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(screen.getByText('Background')).toBeOnTheScreen();
});

test('closes on the hardware back button', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  render(<RenameScreen />);

  act(() => void addListener.mock.lastCall[1]());

  expect(screen.queryByText('Rename')).toBeNull();
});

test('exposes only the top sheet to screen readers', () => {
  render(
    <RenameScreen>
      <Sheet title="Discard the name?" onClose={jest.fn()} />
    </RenameScreen>,
  );

  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual(['Discard the name?']);
});

test('shows a value that the owner of a field sets after typing', () => {
  render(<RenameScreen />);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Pump 2');

  fireEvent.press(screen.getByRole('button', { name: 'Clear' }));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});
