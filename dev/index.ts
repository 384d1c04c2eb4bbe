import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { DevApp } from './DevApp';
import { createSimulator } from './simulator/simulator';

const simulator = createSimulator();
const hostModule = Platform.OS === 'web' ? import('./browserServices') : import('./phoneServices');
const servicesPromise = hostModule.then(({ createServices }) => createServices(simulator));

function App(): ReactElement {
  return createElement(DevApp, { simulator, servicesPromise });
}

// A phone expects the root component to be registered synchronously, so the component waits for the services.
registerRootComponent(App);
