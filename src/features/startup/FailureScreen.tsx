import type { ErrorBoundaryProps } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { ScreenProviders } from './ScreenProviders';

interface FailureScreenProps {
  title: string;
  message: string;
  error: unknown;
  isRetrying?: boolean;
  onRetry: () => void;
}

export function FailureScreen({ title, message, error, isRetrying, onRetry }: FailureScreenProps): ReactElement {
  return (
    <Screen
      header={<Header title="Device Service" />}
      footer={<Button label="Retry" icon={RefreshCw} isLoading={isRetrying} onPress={onRetry} />}
    >
      <EmptyState icon={TriangleAlert} tone="danger" title={title} message={message} />
      <Card>
        <Text variant="captionStrong">Technical details</Text>
        <Text selectable variant="caption" color="textSecondary">
          {String(error)}
        </Text>
      </Card>
    </Screen>
  );
}

/** Displays an error thrown during rendering. The unmounted app has closed its session. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <ScreenProviders>
      <FailureScreen
        title="Something went wrong"
        message="The app has disconnected. A running motor keeps running, and a scheduled start still happens. Your saved files are not affected."
        error={error}
        onRetry={() => void retry()}
      />
    </ScreenProviders>
  );
}
