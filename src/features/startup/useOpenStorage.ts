import { useEffect, useState } from 'react';

import type { Services } from '@/services/services';
import { useServices } from '@/services/ServicesProvider';
import { createKnownDevices } from '@/storage/knownDevices';
import { createPasswordAttemptStore } from '@/storage/passwordAttempts';
import { openSavedFiles } from '@/storage/savedFiles';
import { showError } from '@/ui/toast';

import type { Storage } from './StorageContext';

type StorageState =
  | { status: 'opening' }
  | { status: 'open'; storage: Storage }
  | { status: 'failed'; error: unknown; isRetrying: boolean };

async function openStorage({ openDatabase, fileStorage }: Services): Promise<StorageState> {
  try {
    const database = await openDatabase();
    const savedFiles = await openSavedFiles(database, fileStorage);
    const passwordAttempts = createPasswordAttemptStore(database, () =>
      showError('Password attempt not recorded', 'The phone’s storage may be full.'),
    );
    return { status: 'open', storage: { knownDevices: createKnownDevices(database), passwordAttempts, savedFiles } };
  } catch (error) {
    return { status: 'failed', error, isRetrying: false };
  }
}

export function useOpenStorage(): { state: StorageState; retry: () => void } {
  const services = useServices();
  const [state, setState] = useState<StorageState>({ status: 'opening' });

  useEffect(() => {
    void openStorage(services).then(setState);
  }, [services]);

  function retry(): void {
    if (state.status === 'failed') setState({ ...state, isRetrying: true });
    void openStorage(services).then(setState);
  }

  return { state, retry };
}
