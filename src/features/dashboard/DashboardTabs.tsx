import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Gauge from 'lucide-react-native/icons/gauge';
import List from 'lucide-react-native/icons/list';
import Power from 'lucide-react-native/icons/power';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/ui/Icon';
import { TabScene } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { createStyles, RADII, SIZES, SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

const TABS = [
  { routeName: 'readings', label: 'Readings', icon: Gauge },
  { routeName: 'control', label: 'Control', icon: Power },
  { routeName: 'settings', label: 'Settings', icon: SlidersHorizontal },
  { routeName: 'logging', label: 'Logging', icon: CircleDot },
  { routeName: 'logs', label: 'Logs', icon: List },
  { routeName: 'graphs', label: 'Graphs', icon: ChartLine },
];

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, label, icon }) => {
          const route = state.routes.find(({ name }) => name === routeName);
          const isSelected = route === state.routes[state.index];
          const color = isSelected ? 'accent' : 'textSecondary';
          const handlePress = (): void => {
            // A stack inside the selected tab returns to its first screen on this event.
            navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
            if (!isSelected) navigation.navigate(routeName);
          };
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={handlePress}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon icon={icon} color={color} />
              </View>
              {/* Six labels fill a 320-point screen, so they do not scale. iOS shows a large one on a long press. */}
              <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function DashboardTabs(): ReactElement {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="readings" />
    </Tabs>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.border },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.xs,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 6, paddingBottom: SPACING.sm },
  indicator: {
    width: 48,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.accentTint },
}));
