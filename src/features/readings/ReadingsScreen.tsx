import { router } from 'expo-router';
import Save from 'lucide-react-native/icons/save';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getDeviceIdentity } from '@/domain/device';
import { useSessionState } from '@/session/SessionContext';
import { Button, ButtonRow } from '@/ui/Button';
import { Text } from '@/ui/Text';

import { DeviceScreen } from '../dashboard/DeviceScreen';
import { useSaveFile } from '../files/useSaveFile';
import { CurrentTripLink } from '../graphs/trips/CurrentTripLink';
import { useConfirmedSettings, useRatedCurrentA } from '../settings/SettingsProvider';
import { getNominalVoltageV } from './nominalVoltage';
import { getUnmeasuredChannels } from './readings';
import { ReadingsView } from './ReadingsView';

const STALE_REASON = 'There are no live readings to save.';

export function ReadingsScreen(): ReactElement {
  const info = useSessionState((state) => state.info);
  const status = useSessionState((state) => state.status);
  const lastStatus = useSessionState((state) => state.lastStatus);
  const ratedCurrentA = useRatedCurrentA();
  const confirmedSettings = useConfirmedSettings();
  const { saveFile, isSaving } = useSaveFile();

  function saveStatus(): void {
    if (status === null) return;
    void saveFile({ kind: 'status', device: getDeviceIdentity(info), status, ratedCurrentA });
  }

  return (
    <DeviceScreen>
      <CurrentTripLink />
      <ReadingsView
        status={status}
        unmeasuredChannels={lastStatus ? getUnmeasuredChannels(lastStatus) : []}
        ratedCurrentA={ratedCurrentA}
        nominalVoltageV={confirmedSettings && getNominalVoltageV(confirmedSettings.settings)}
      />
      <ButtonRow>
        <Button
          label="Save status"
          icon={Save}
          variant="secondary"
          isLoading={isSaving}
          isDisabled={status === null}
          accessibilityHint={status === null ? STALE_REASON : undefined}
          onPress={saveStatus}
          style={styles.button}
        />
        <Button
          label="Report"
          accessibilityLabel="Service report"
          variant="secondary"
          onPress={() => router.navigate('/device/report')}
          style={styles.button}
        />
        <Button
          label="Files"
          accessibilityLabel="Saved files"
          variant="secondary"
          onPress={() => router.navigate('/files')}
          style={styles.button}
        />
      </ButtonRow>
      {status === null && (
        <Text variant="caption" color="textSecondary" align="center">
          {STALE_REASON}
        </Text>
      )}
    </DeviceScreen>
  );
}

// No minimum width, so that the three buttons share one row.
const styles = StyleSheet.create({ button: { flexGrow: 1 } });
