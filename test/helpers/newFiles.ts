/** Returns the input of `SavedFiles.save` for a graph with a PNG companion. The bytes are not parsable. */
export function createNewFile(name, overrides = {}) {
  return {
    name,
    kind: 'graph',
    deviceName: 'Well 3 pump',
    deviceSerial: 'PC-1001',
    isTrip: false,
    parts: {
      main: { extension: 'csv', bytes: Uint8Array.from(Buffer.from(`table of ${name}`)) },
      companion: { extension: 'png', bytes: Uint8Array.from(Buffer.from(`image of ${name}`)) },
    },
    ...overrides,
  };
}
