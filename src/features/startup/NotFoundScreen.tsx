import Link2Off from 'lucide-react-native/icons/link-2-off';
import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';

import { goBack } from './goBack';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen header={<Header title="Not found" onBack={goBack} />} footer={<Button label="Go back" onPress={goBack} />}>
      <EmptyState icon={Link2Off} title="This link leads nowhere" message="The app has no screen at that address." />
    </Screen>
  );
}
