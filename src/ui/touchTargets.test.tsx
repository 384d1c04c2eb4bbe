import { render, screen } from '@testing-library/react-native';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { Banner } from './Banner';
import { Button } from './Button';
import { Chip } from './Chip';
import { HeaderButton } from './Header';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { SegmentedControl } from './SegmentedControl';
import { SwitchRow } from './SwitchRow';

const props = { label: 'Name', title: 'Name', onPress: jest.fn(), onChange: jest.fn() };

test.each([
  ['Button', 'button', <Button key="" {...props} />],
  ['text Button', 'button', <Button key="" {...props} variant="text" />],
  ['IconButton', 'button', <IconButton key="" {...props} icon={X} />],
  ['HeaderButton', 'button', <HeaderButton key="" {...props} />],
  ['ListRow', 'button', <ListRow key="" title="Name" onPress={jest.fn()} />],
  ['SwitchRow', 'switch', <SwitchRow key="" title="Name" value onChange={jest.fn()} />],
  ['Chip', 'radio', <Chip key="" {...props} isSelected />],
  ['segment', 'radio', <SegmentedControl key="" {...props} options={[{ value: 'a', label: 'Name' }]} value="a" />],
  ['Banner action', 'button', <Banner key="" title="Title" action={props} />],
  ['SearchField', 'searchbox', <SearchField key="" placeholder="Name" value="" onChangeText={jest.fn()} />],
])('%s has the role %s, a name and a touch target of at least 48 × 48', (_name, role, element) => {
  render(element);

  const { minWidth, minHeight } = StyleSheet.flatten(screen.getByRole(role, { name: 'Name' }).props.style);

  expect(Math.min(minWidth, minHeight)).toBeGreaterThanOrEqual(48);
});
