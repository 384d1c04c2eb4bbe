import { SessionManager } from '@/session/sessionManager';

import { createSimulator, type SimulatorOptions } from '../../dev/simulator/simulator';

/** Advances fake time until `promise` settles, and returns its result. */
export async function advanceUntilSettled<Result>(promise: Promise<Result>): Promise<Result> {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  await jest.advanceTimersByTimeAsync(0);
  while (!isSettled) {
    if (jest.getTimerCount() === 0) throw new Error('the promise is pending and no timer is scheduled');
    await jest.advanceTimersByTimeAsync(50);
  }
  return promise;
}

/** Connects a session to a new simulator, with no screens, and waits for the first status. */
export async function connectSession(options: SimulatorOptions = {}) {
  const simulator = createSimulator({ devices: [{}], ...options });
  const manager = new SessionManager(simulator.link, new Map());
  const session = await advanceUntilSettled(manager.connect(simulator.device.id, new AbortController().signal));
  await jest.advanceTimersByTimeAsync(300);
  return { ...simulator, manager, session, getState: session.store.getState };
}
