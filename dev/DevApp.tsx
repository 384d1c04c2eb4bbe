/// <reference types="expo/types/metro-require" />
import { ExpoRoot } from 'expo-router';
import { use, type ReactElement } from 'react';

import type { Services } from '@/services/services';
import { ServicesProvider } from '@/services/ServicesProvider';
import { ThemeProvider } from '@/ui/ThemeProvider';

import { SimulatorPanel } from './panel/SimulatorPanel';
import type { Simulator } from './simulator/simulator';

const routeContext = require.context('../src/app');

interface DevAppProps {
  simulator: Simulator;
  servicesPromise: Promise<Services>;
}

export function DevApp({ simulator, servicesPromise }: DevAppProps): ReactElement {
  return (
    <ServicesProvider services={use(servicesPromise)}>
      <ExpoRoot context={routeContext} />
      <ThemeProvider>
        <SimulatorPanel simulator={simulator} />
      </ThemeProvider>
    </ServicesProvider>
  );
}
