import fc from 'fast-check';

fc.configureGlobal({ seed: 20270110 });

// With Node's Buffer in scope, the library takes Expo's UTF-8-only TextDecoder for Node's and fails to load. Hermes
// has no Buffer, so loading the real library without it also selects the code that runs on a phone.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = nodeBuffer;
  return library;
});
