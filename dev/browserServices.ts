import { Dimensions } from 'react-native';

import type { Services } from '@/services/services';

import { IframeChartHost } from './IframeChartHost';
import type { Simulator } from './simulator/simulator';
import { browserFileServices } from './storage/browserFileServices';

declare global {
  interface Window {
    /** For the browser tests and the developer console. */
    devHandle: { simulator: Simulator; services: Services; Dimensions: typeof Dimensions };
  }
}

/** Inputs draw their own focus outline, and a phone adds none. */
const INPUT_STYLE = '<style>input, textarea { outline: none }</style>';

export function createServices(simulator: Simulator): Services {
  document.head.insertAdjacentHTML('beforeend', INPUT_STYLE);
  const services = { ...browserFileServices, deviceLink: simulator.link, ChartHost: IframeChartHost };
  window.devHandle = { simulator, services, Dimensions };
  return services;
}
