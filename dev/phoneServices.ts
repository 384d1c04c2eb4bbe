import { fileServices } from '@/platform/fileServices';
import { WebViewChartHost } from '@/platform/WebViewChartHost';
import type { Services } from '@/services/services';

import type { Simulator } from './simulator/simulator';

/** The phone's own services, except the link. Nothing here imports the Bluetooth library's native module. */
export function createServices(simulator: Simulator): Services {
  return { ...fileServices, deviceLink: simulator.link, ChartHost: WebViewChartHost };
}
