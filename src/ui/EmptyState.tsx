import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Halo } from './Halo';
import { Text } from './Text';
import { SPACING, type Tone } from './theme';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message?: string;
  tone?: Tone;
  /** Pulses the rings, for an operation in progress. */
  isBusy?: boolean;
  /** Actions or progress, below the message. */
  children?: ReactNode;
}

/** An empty, waiting or error state. It is centred in the space that its parent has left. */
export function EmptyState({ icon, title, message, tone = 'accent', isBusy, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Halo icon={icon} tone={tone} isPulsing={isBusy} />
      <Text role="heading" variant="title" align="center" style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" align="center" style={styles.text}>
          {message}
        </Text>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const MAX_TEXT_WIDTH = 340;

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.lg },
  text: { width: '100%', maxWidth: MAX_TEXT_WIDTH },
  actions: { width: '100%', maxWidth: MAX_TEXT_WIDTH, gap: SPACING.md, marginTop: SPACING.md },
});
