import { useState, type ReactElement } from 'react';

import type { LogContent } from '@/domain/fileContent';
import { Banner } from '@/ui/Banner';
import { formatCount } from '@/ui/formatNumber';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { DeviceCard } from '../files/DeviceCard';
import { getEventName, hasIndexGap } from './logItems';
import { LogView } from './LogView';

/** A saved log. */
export function LogViewer({ content }: { content: LogContent }): ReactElement {
  const { device, events, filter: savedFilter } = content;
  const [filter, setFilter] = useState(savedFilter);
  const eventName = getEventName(savedFilter);
  return (
    <Screen isScrollable={false}>
      <LogView
        events={events}
        completeness="complete"
        deviceType={device.type}
        filter={filter}
        onFilterChange={savedFilter === null ? setFilter : null}
        header={
          savedFilter === null ? (
            hasIndexGap(events) && (
              <Banner title="Some events are missing" message="The event numbers in this file have a gap." />
            )
          ) : (
            <Banner tone="accent" title="Saved with a filter" message={`This file holds only the ${eventName}s.`} />
          )
        }
        footer={
          <>
            <Text variant="caption" color="textSecondary" align="center">
              {`${formatCount(events.length, eventName)} in this file`}
            </Text>
            <DeviceCard device={device} />
          </>
        }
      />
    </Screen>
  );
}
