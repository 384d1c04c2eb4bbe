import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { DevApp } from './DevApp';
import type { DeviceOptions } from './simulator/deviceConfig';
import { createSimulator, DEFAULT_DEVICES } from './simulator/simulator';

/** The same type as "Well 3 pump", so that a settings file can be copied from one device to another. */
const SECOND_PUMP: DeviceOptions = {
  id: 'simulated-second-pump',
  name: 'Well 4 pump',
  serial: '240118',
  rssiDbm: -61,
  initialState: 'stopped',
  seed: 4,
};

const simulator = createSimulator({ devices: [...DEFAULT_DEVICES, SECOND_PUMP] });
const hostModule = Platform.OS === 'web' ? import('./browserServices') : import('./phoneServices');
const servicesPromise = hostModule.then(({ createServices }) => createServices(simulator));

function App(): ReactElement {
  return createElement(DevApp, { simulator, servicesPromise });
}

// A phone expects the root component to be registered synchronously, so the component waits for the services.
registerRootComponent(App);
