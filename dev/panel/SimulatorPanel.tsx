import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useReducer, useState, type ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { createStyles, OPACITY, RADII, SPACING } from '@/ui/theme';
import { useNow } from '@/ui/useNow';

import type { Simulator } from '../simulator/simulator';
import { DeviceSection } from './DeviceSection';
import { LinkSection } from './LinkSection';
import { PhoneSection } from './PhoneSection';

const REFRESH_INTERVAL_MS = 500;
const MAX_DRAWER_WIDTH = 400;

/** A handle inside the screens' right margin that opens the simulator's controls. */
export function SimulatorPanel({ simulator }: { simulator: Simulator }): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Open simulator panel"
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [styles.handle, pressed && styles.pressedHandle]}
      >
        <Icon icon={ChevronLeft} color="background" size={12} />
      </Pressable>
      {isOpen && <Drawer simulator={simulator} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function Drawer({ simulator, onClose }: { simulator: Simulator; onClose: () => void }): ReactElement {
  const styles = useStyles();
  // The simulator is mutable and emits no change events, so the drawer renders on a timer and after each action.
  useNow(REFRESH_INTERVAL_MS);
  const [, refresh] = useReducer((renderCount: number) => renderCount + 1, 0);

  function applyChange(change: (simulator: Simulator) => void): void {
    change(simulator);
    refresh();
  }

  return (
    <Modal transparent supportedOrientations={['portrait', 'landscape']} onRequestClose={onClose}>
      <SafeAreaProvider style={styles.backdrop}>
        <Pressable role="button" aria-label="Dismiss" onPress={onClose} style={StyleSheet.absoluteFill} />
        <SafeAreaView edges={['top', 'right', 'bottom']} style={styles.drawer}>
          <View style={styles.titleRow}>
            <Text role="heading" variant="title">
              Simulator
            </Text>
            <IconButton icon={X} label="Close simulator panel" onPress={onClose} />
          </View>
          <ScrollView contentContainerStyle={styles.content}>
            <DeviceSection simulator={simulator} applyChange={applyChange} />
            <LinkSection simulator={simulator} applyChange={applyChange} />
            <PhoneSection simulator={simulator} applyChange={applyChange} />
          </ScrollView>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Narrower than a touch target, so that it covers no control of the app.
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: SPACING.lg - 2,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.borderStrong,
    borderTopLeftRadius: RADII.tile,
    borderBottomLeftRadius: RADII.tile,
  },
  pressedHandle: { opacity: OPACITY.pressed },
  backdrop: { alignItems: 'flex-end', backgroundColor: colors.backdrop },
  drawer: { flex: 1, width: '92%', maxWidth: MAX_DRAWER_WIDTH, backgroundColor: colors.background },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
}));
