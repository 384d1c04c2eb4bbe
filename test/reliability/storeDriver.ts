import { install } from '@sinonjs/fake-timers';

import { LinkError } from '@/domain/linkError';
import type { Database } from '@/services/services';
import { SessionManager } from '@/session/sessionManager';
import { createKnownDevices } from '@/storage/knownDevices';
import { openSavedFiles } from '@/storage/savedFiles';

import { createSimulator, type SimulatorOptions } from '../../dev/simulator/simulator';
import { MemoryFileStorage } from '../../dev/storage/memoryFileStorage';
import type { Driver } from './driver';
import { SessionStores } from './sessionStores';

/** Drives the session and the feature stores without React. It has no button, so a double tap is one confirmation. */
export async function createStoreDriver(options: SimulatorOptions, database: Database): Promise<Driver> {
  const clock = install({
    now: new Date('2027-01-10T09:41:00'),
    toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'Date', 'performance'],
  });
  const simulator = createSimulator(options);
  const fileStorage = new MemoryFileStorage();
  const savedFiles = await openSavedFiles(database, fileStorage);
  const manager = new SessionManager(simulator.link, new Map());
  let connection = new AbortController();
  let stores: SessionStores | null = null;

  async function openSession() {
    try {
      const session = await manager.connect(simulator.device.id, connection.signal);
      const { info } = session.store.getState();
      createKnownDevices(database).remember({ ...info, id: session.deviceId, lastConnectedAt: Date.now() });
      stores = new SessionStores(session, savedFiles);
    } catch (error) {
      if (!(error instanceof LinkError)) throw error;
    }
  }

  return {
    simulator,
    database,
    fileStorage,
    timerGraceMs: 0,
    advanceTime: async (durationMs) => void (await clock.tickAsync(durationMs)),
    changeEnvironment: async (change) => change(),
    getTimerCount: () => clock.countTimers(),
    getCurrentValues: () =>
      stores?.getCurrentValues() ?? { deviceStateLabels: [], currentTexts: [], isLiveGraphCurrent: false },
    setForeground: async (isForeground) => manager.setForeground(isForeground),
    dispose: () => clock.uninstall(),

    isDeviceOpen: () => stores !== null,
    async beginConnection() {
      connection = new AbortController();
      void openSession();
    },
    reconnect: async () => stores.session.reconnect(),
    async leave() {
      connection.abort();
      manager.closeSession();
      stores?.close();
      stores = null;
    },

    openConfirmation: async (operation) => stores.openConfirmation(operation),
    isPasswordRequested: () => stores.isPasswordRequested(),
    confirm: async (password) => stores.confirm(password),
    cancelConfirmation: async () => stores.cancelConfirmation(),

    openTab: async (tabName) => stores.openTab(tabName),
    editRatedCurrent: async (currentA) => stores.editRatedCurrent(currentA),
    editLoggingInterval: async (intervalS) => stores.logger.editParameters({ intervalS }),
    openLiveGraph: async () => stores.liveCollector.open(),
    startDownload: async (kind) => void stores.download(kind),
    cancelDownload: async () => stores.cancelDownloads(),
    saveFile: async (kind) => void stores.saveFile(kind),
  };
}
