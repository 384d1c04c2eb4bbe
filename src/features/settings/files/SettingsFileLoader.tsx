import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement, ReactNode } from 'react';

import { DEVICE_TYPE_LABELS, type DeviceType } from '@/domain/device';
import { getEnumLabel } from '@/domain/enumValue';
import type { SettingsContent } from '@/domain/fileContent';
import { useFileContent } from '@/features/files/useFileContent';
import type { SavedFile } from '@/storage/schema';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { Skeleton } from '@/ui/Skeleton';

export interface LoadedSettingsFile extends SettingsContent {
  name: string;
  warnings: readonly string[];
}

interface SettingsFileLoaderProps {
  file: SavedFile;
  /** A file of another device type is refused. Null accepts any. */
  expectedDeviceType: DeviceType | null;
  header: ReactNode;
  /** Leaves a file that is refused. */
  onChooseAnother: () => void;
  children: (loadedFile: LoadedSettingsFile) => ReactElement;
}

function formatDeviceType(deviceType: DeviceType): string {
  return getEnumLabel(DEVICE_TYPE_LABELS, deviceType).toLowerCase();
}

/** Renders a screen for loading, failure or refusal, and otherwise the screen that `children` returns. */
export function SettingsFileLoader({
  file,
  expectedDeviceType,
  header,
  onChooseAnother,
  children,
}: SettingsFileLoaderProps): ReactElement {
  const state = useFileContent(file);

  function renderFailure(title: string, message: string, retry?: () => void): ReactElement {
    return (
      <Screen header={header}>
        <EmptyState icon={FileX} tone="danger" title={title} message={message}>
          {retry && <Button label="Retry" onPress={retry} />}
          <Button label="Choose another file" variant="secondary" onPress={onChooseAnother} />
        </EmptyState>
      </Screen>
    );
  }

  if (state.status === 'loading') {
    return (
      <Screen header={header}>
        <Skeleton label="Opening file" />
      </Screen>
    );
  }
  if (state.status === 'failed') return renderFailure('File cannot be read', state.message, state.retry);
  const { content, warnings } = state;
  if (content.kind !== 'settings') return renderFailure('Not a settings file', `“${file.name}” holds no settings.`);
  if (expectedDeviceType !== null && content.device.type !== expectedDeviceType) {
    return renderFailure(
      'Different device type',
      `“${file.name}” is for a ${formatDeviceType(content.device.type)}, not a ${formatDeviceType(expectedDeviceType)}.`,
    );
  }
  return children({ ...content, name: file.name, warnings });
}
