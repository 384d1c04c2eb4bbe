import { PermissionsAndroid, Platform, type Permission } from 'react-native';

/** Android 12, which replaced the location permission with the Nearby devices permissions. */
const NEARBY_DEVICES_API_LEVEL = 31;

export function usesNearbyDevicesPermissions(): boolean {
  return Number(Platform.Version) >= NEARBY_DEVICES_API_LEVEL;
}

function getRequiredPermissions(): Permission[] {
  return usesNearbyDevicesPermissions()
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

/** Never prompts. */
export async function checkAndroidPermissions(): Promise<boolean> {
  const results = await Promise.all(getRequiredPermissions().map((permission) => PermissionsAndroid.check(permission)));
  return results.every(Boolean);
}

/** Prompts only for the permissions that are missing. */
export async function requestAndroidPermissions(): Promise<boolean> {
  const permissions = getRequiredPermissions();
  const results = await PermissionsAndroid.requestMultiple(permissions);
  return permissions.every((permission) => results[permission] === 'granted');
}
