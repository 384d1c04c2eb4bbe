import Link2Off from 'lucide-react-native/icons/link-2-off';
import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

import { AppHeader } from '../dashboard/AppHeader';

import { goBack } from './goBack';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen
      header={<AppHeader title="Not found" onBack={goBack} />}
      footer={<Button label="Go back" onPress={goBack} />}
    >
      <EmptyState icon={Link2Off} title="This link cannot be opened" message="The app has no screen at that address." />
    </Screen>
  );
}
