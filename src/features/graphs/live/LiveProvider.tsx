import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useSession } from '@/session/SessionContext';

import { LiveCollector } from './liveCollector';

const LiveCollectorContext = createContext<LiveCollector | null>(null);

export function LiveProvider({ children }: { children: ReactNode }): ReactElement {
  const session = useSession();
  const [collector] = useState(() => new LiveCollector(session));
  useEffect(() => collector.start(), [collector]);
  return <LiveCollectorContext value={collector}>{children}</LiveCollectorContext>;
}

export function useLiveCollector(): LiveCollector {
  const collector = use(LiveCollectorContext);
  if (collector === null) throw new Error('useLiveCollector was called outside LiveProvider');
  return collector;
}
