import { BleError, BleErrorCode, ConnectionPriority, type BleManager } from 'react-native-ble-plx';

import { LinkError } from '@/domain/linkError';

import type { CancellationScope } from './cancellationScope';
import { SERIAL_PROFILES, type SerialProfile } from './serialProfiles';

const ATT_HEADER_SIZE = 3;
/** The largest write that fits one link-layer packet. Android 14 negotiates an MTU of 517 whatever is requested. */
const MAX_CHUNK_SIZE = 244;

/** The errors with which Android or the peripheral declines a link parameter. The default then stays in effect. */
const DECLINED_ERROR_CODES = [BleErrorCode.DeviceMTUChangeFailed, BleErrorCode.OperationStartFailed];

export interface SerialChannel extends SerialProfile {
  isWritableWithResponse: boolean;
  chunkSize: number;
}

function rethrowUnlessDeclined(error: unknown): void {
  if (!(error instanceof BleError && DECLINED_ERROR_CODES.includes(error.errorCode))) throw error;
}

/** Negotiates the link parameters of a connected peripheral and finds its serial service. */
export async function discoverSerialChannel(
  manager: BleManager,
  deviceId: string,
  scope: CancellationScope,
): Promise<SerialChannel> {
  // iOS negotiates both parameters itself and resolves these two requests without effect.
  await scope
    .runOperation(() => manager.requestConnectionPriorityForDevice(deviceId, ConnectionPriority.High))
    .catch(rethrowUnlessDeclined);
  await scope
    .runOperation(() => manager.requestMTUForDevice(deviceId, MAX_CHUNK_SIZE + ATT_HEADER_SIZE))
    .catch(rethrowUnlessDeclined);

  // iOS reports the negotiated MTU only after discovery.
  const { mtu, serviceUUIDs } = await scope.runOperation(() =>
    manager.discoverAllServicesAndCharacteristicsForDevice(deviceId),
  );
  const chunkSize = Math.min(mtu - ATT_HEADER_SIZE, MAX_CHUNK_SIZE);

  for (const profile of SERIAL_PROFILES.filter(({ serviceUuid }) => serviceUUIDs?.includes(serviceUuid))) {
    const characteristics = await scope.runOperation(() =>
      manager.characteristicsForDevice(deviceId, profile.serviceUuid),
    );
    const write = characteristics.find(({ uuid }) => uuid === profile.writeUuid);
    const notify = characteristics.find(({ uuid }) => uuid === profile.notifyUuid);
    const canWrite = write?.isWritableWithResponse || write?.isWritableWithoutResponse;
    const canNotify = notify?.isNotifiable || notify?.isIndicatable;
    if (canWrite && canNotify) return { ...profile, isWritableWithResponse: write.isWritableWithResponse, chunkSize };
  }
  throw new LinkError('incompatible_device', `device ${deviceId} has no serial service that can write and notify`);
}
