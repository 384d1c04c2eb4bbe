import { SETTING_CODES } from './catalogue';
import { compareSettings, createApplyPlan } from './comparison';

const { ratedCurrent, tripClass, jamDelay, modbusAddress, dryRunDelay } = SETTING_CODES;
const UNKNOWN_CODE = 9000;

const DEVICE_SETTINGS = [
  { code: ratedCurrent, value: 140, min: 10, max: 1250 },
  { code: jamDelay, value: 20, min: 5, max: 100 },
  { code: tripClass, value: 10, min: 0, max: 30 },
  { code: modbusAddress, value: 1, min: 1, max: 247 },
  { code: UNKNOWN_CODE, value: 1, min: 0, max: 9 },
];

/** A null value removes the setting. */
function createFileSettings(code, value) {
  const otherSettings = DEVICE_SETTINGS.filter((setting) => setting.code !== code);
  return value === null ? otherSettings : [...otherSettings, { code, value }];
}

function createPlan(code, value) {
  return createApplyPlan('pump_controller', DEVICE_SETTINGS, createFileSettings(code, value));
}

test('finds no difference between equal values in another order', () => {
  expect(compareSettings('pump_controller', DEVICE_SETTINGS, [...DEVICE_SETTINGS].reverse())).toEqual([]);
});

test('lists the differences in catalogue order, with null for a side that lacks the setting', () => {
  const base = [
    { code: ratedCurrent, value: 140 },
    { code: UNKNOWN_CODE, value: 1 },
  ];
  const other = [
    { code: ratedCurrent, value: 145 },
    { code: tripClass, value: 10 },
  ];

  expect(compareSettings('pump_controller', base, other)).toMatchObject([
    { name: 'Overload trip class', baseValue: null, otherValue: 10 },
    { name: 'Rated current', baseValue: 140, otherValue: 145 },
    { name: 'Setting 9000', group: 'other', baseValue: 1, otherValue: null },
  ]);
});

test('plans a valid difference', () => {
  expect(createPlan(ratedCurrent, 145)).toMatchObject({
    shared: [{ code: ratedCurrent, otherValue: 145 }],
    perDevice: [],
    inapplicable: [],
  });
});

test('keeps a Communication difference apart', () => {
  expect(createPlan(modbusAddress, 7)).toMatchObject({ shared: [], perDevice: [{ code: modbusAddress }] });
});

test.each([
  ['a value above max', ratedCurrent, 1251, 'invalid_value'],
  ['a value between steps', jamDelay, 22, 'invalid_value'],
  ['an unknown option', tripClass, 15, 'invalid_value'],
  ['a setting that the device lacks', dryRunDelay, 5, 'missing_on_device'],
  ['a setting that the file lacks', ratedCurrent, null, 'missing_in_file'],
  ['a code outside the catalogue', UNKNOWN_CODE, 2, 'read_only'],
])('lists %s as inapplicable, with its value unchanged', (_title, code, value, obstacle) => {
  expect(createPlan(code, value)).toMatchObject({
    shared: [],
    perDevice: [],
    inapplicable: [{ code, otherValue: value, obstacle }],
  });
});
