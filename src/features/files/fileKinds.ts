import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import List from 'lucide-react-native/icons/list';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import type { FileKind } from '@/domain/fileContent';
import type { Tone } from '@/ui/theme';

interface KindAppearance {
  label: string;
  filterLabel: string;
  icon: LucideIcon;
  tone: Tone;
}

/** In the order of the filter chips. */
export const FILE_KINDS: Record<FileKind, KindAppearance> = {
  status: { label: 'Status', filterLabel: 'Status', icon: Gauge, tone: 'success' },
  log: { label: 'Log', filterLabel: 'Logs', icon: List, tone: 'warning' },
  graph: { label: 'Graph', filterLabel: 'Graphs', icon: ChartLine, tone: 'neutral' },
  settings: { label: 'Settings', filterLabel: 'Settings', icon: SlidersHorizontal, tone: 'accent' },
  report: { label: 'Report', filterLabel: 'Reports', icon: FileText, tone: 'accent' },
};
