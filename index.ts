/// <reference types="expo/types/metro-require" />
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { createElement, type ReactElement } from 'react';

import { createPhoneServices } from '@/platform/createPhoneServices';
import { ServicesProvider } from '@/services/ServicesProvider';

const services = createPhoneServices();
const routeContext = require.context('./src/app');

function App(): ReactElement {
  // eslint-disable-next-line react/no-children-prop -- createElement's types accept a required `children` only as a prop.
  return createElement(ServicesProvider, { services, children: createElement(ExpoRoot, { context: routeContext }) });
}

registerRootComponent(App);
