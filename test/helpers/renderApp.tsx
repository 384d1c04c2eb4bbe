import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, BackHandler, type AppStateStatus } from 'react-native';

import type { Services } from '@/services/services';
import { ServicesProvider } from '@/services/ServicesProvider';

import { createSimulator, type SimulatorOptions } from '../../dev/simulator/simulator';
import { openMemoryDatabase } from '../../dev/storage/memoryDatabase';
import { MemoryFileStorage } from '../../dev/storage/memoryFileStorage';
import { createPlaceholderPdf } from '../../dev/storage/placeholderPdf';
import { createFakeChartHost } from './fakeChartHost';

/** Local time, so that displayed times are the same in every time zone. */
export const START_TIME = new Date('2027-01-10T09:41:00');

const POLL_INTERVAL_MS = 50;
const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

interface AppOptions extends SimulatorOptions {
  /** Pass the database and the file storage of an earlier app to simulate a restart. */
  database?: Awaited<ReturnType<Services['openDatabase']>>;
  fileStorage?: MemoryFileStorage;
  services?: Partial<Services>;
  initialUrl?: string;
}

const appStateListeners = new Set<(state: AppStateStatus) => void>();
const backListeners = new Set<() => boolean>();

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** Renders the real routes over the simulator, sql.js and file storage in memory, with fake timers. */
export async function renderApp({ services: overrides, initialUrl, ...options }: AppOptions = {}) {
  const database = options.database ?? (await openMemoryDatabase());
  jest.useFakeTimers({ now: START_TIME });
  AppState.currentState = 'active';
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((type, listener) => addListener(type === 'change' ? appStateListeners : new Set(), listener));
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_type, listener) => addListener(backListeners, listener));

  const simulator = createSimulator(options);
  const fileStorage = options.fileStorage ?? new MemoryFileStorage();
  const chartHost = createFakeChartHost();
  const services = {
    deviceLink: simulator.link,
    openDatabase: async () => database,
    fileStorage,
    shareFile: jest.fn(async () => {}),
    pickFiles: jest.fn(async () => []),
    printToPdf: jest.fn(async () => createPlaceholderPdf()),
    captureView: jest.fn(async () => PNG_SIGNATURE),
    ChartHost: chartHost.ChartHost,
    ...overrides,
  };

  const { getPathname, unmount } = renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await advanceTime(0);
  return { simulator, device: simulator.device, services, database, fileStorage, chartHost, getPathname, unmount };
}

/** Renders the app and connects to the first device. It returns on Readings, with the first status displayed. */
export async function renderConnectedApp(options: AppOptions = {}) {
  const app = await renderApp(options);
  await connectToDevice(app.device.config.name);
  return app;
}

/** Scans from the device list, and connects. */
export async function connectToDevice(name: string) {
  await pressButton('Scan');
  await waitUntil(() => screen.getByText(/^Nearby/) && screen.getByRole('button', { name }));
  await pressButton(name);
  await waitUntil(() => screen.getByRole('button', { name: 'Save status', disabled: false }));
}

/** Advances the fake timers, and runs the promise callbacks between them. React renders once, at the end. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Advances the fake timers until `check` stops throwing, and returns its result. */
export async function waitUntil<Result>(check: () => Result, timeoutMs = 10_000): Promise<Result> {
  for (let elapsedMs = 0; ; elapsedMs += POLL_INTERVAL_MS) {
    try {
      return check();
    } catch (error) {
      if (elapsedMs >= timeoutMs) throw error;
    }
    await advanceTime(POLL_INTERVAL_MS);
  }
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

export async function openTab(name: string) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await advanceTime(0);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await advanceTime(0);
}

/** Presses Android's back button: the latest listener that returns true handles it. */
export async function pressHardwareBack() {
  act(() => void [...backListeners].reverse().some((listener) => listener()));
  await advanceTime(0);
}
