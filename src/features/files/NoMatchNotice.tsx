import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { CONTENT_PADDING } from '@/ui/Screen';
import { useIsShortWindow } from '@/ui/useIsShortWindow';

const NOTICE = {
  icon: SearchX,
  tone: 'neutral',
  title: 'No matching files',
  message: 'Try other words or another kind.',
} as const;

const ACTION_LABEL = 'Show all files';

/** A banner in a short window, where the keyboard would cover the title of an `EmptyState`. */
export function NoMatchNotice({ onShowAll }: { onShowAll: () => void }): ReactElement {
  return useIsShortWindow() ? (
    <View style={CONTENT_PADDING}>
      <Banner {...NOTICE} action={{ label: ACTION_LABEL, onPress: onShowAll }} />
    </View>
  ) : (
    <EmptyState {...NOTICE}>
      <Button label={ACTION_LABEL} variant="secondary" onPress={onShowAll} />
    </EmptyState>
  );
}
