import type { Services } from '@/services/services';

import { BleDeviceLink } from './ble/bleDeviceLink';
import { fileServices } from './fileServices';
import { WebViewChartHost } from './WebViewChartHost';

export function createPhoneServices(): Services {
  return { ...fileServices, deviceLink: new BleDeviceLink(), ChartHost: WebViewChartHost };
}
