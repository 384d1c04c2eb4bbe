import { getSettingDefinitions } from './catalogue';
import { groupSettings, identifySettings, searchSettings } from './settingParam';

const SETTINGS = identifySettings('pump_controller', [{ code: 9000 }, ...getSettingDefinitions('pump_controller')]);

function searchNames(query: string) {
  return searchSettings(SETTINGS, query).map(({ name }) => name);
}

test('puts a code outside the catalogue into the last group', () => {
  expect(groupSettings(SETTINGS).at(-1)).toMatchObject({ group: 'other', settings: [{ name: 'Setting 9000' }] });
});

test('searches across groups, in any letter case and word order', () => {
  expect(searchNames(' DELAY dry-run')).toEqual(['Dry run delay']);
});

test('lists a match in the name before a match in the help text', () => {
  expect(searchNames('rated').slice(0, 2)).toEqual(['Rated current', 'Overload trip class']);
});
