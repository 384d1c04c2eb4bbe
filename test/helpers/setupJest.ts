/* eslint-disable @typescript-eslint/no-require-imports -- A jest.mock factory is synchronous. */
import fc from 'fast-check';

fc.configureGlobal({ seed: 20270110 });

// Each factory runs on first import, so a logic test loads none of these.
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
// expo-router's testing library installs this mock again, so the hook that it lacks is added at its source.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
// The measurements of FlashList's own jestSetup, which in 2.0.2 also replaces FlashList with a missing export.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 70 }),
}));

// With Node's Buffer in scope, @exodus/bytes takes Expo's UTF-8-only TextDecoder for Node's and fails to load. Hermes
// has no Buffer, so loading the library without it also selects the code that runs on a phone.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
require('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = nodeBuffer;
