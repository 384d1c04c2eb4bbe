import type { LucideIcon } from 'lucide-react-native';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import RulerDimensionLine from 'lucide-react-native/icons/ruler-dimension-line';
import Scan from 'lucide-react-native/icons/scan';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ChartView } from '@/chart/messages';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { createStyles, OPACITY, RADII, SIZES, SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import type { CursorHeading } from './cursorReadout';
import type { ZoomAction } from './zoomAction';

// Widths at a font scale of 1.
const MIN_WIDTH_WITH_BUTTON_TEXT = 320;
const MIN_TITLE_WIDTH = 104;

const ZOOM_BUTTONS: Record<ZoomAction['kind'], { icon: LucideIcon; label: string }> = {
  reset: { icon: Scan, label: 'Reset zoom' },
  now: { icon: ArrowRightToLine, label: 'Now' },
  show_fault: { icon: ZoomIn, label: 'Show fault' },
  show_all: { icon: ZoomOut, label: 'Show all' },
};

interface ToolButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  showsLabel?: boolean;
  isHighlighted?: boolean;
  /** Makes the button a switch. */
  isChecked?: boolean;
  /** Disables the button. */
  disabledReason?: string;
}

function ToolButton({
  icon,
  label,
  onPress,
  showsLabel,
  isChecked,
  isHighlighted = isChecked,
  disabledReason,
}: ToolButtonProps): ReactElement {
  const styles = useStyles();
  const color = isHighlighted ? 'accent' : 'textSecondary';
  const isDisabled = disabledReason !== undefined;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={disabledReason}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isHighlighted && styles.highlightedPill, isDisabled && styles.disabled]}>
        <Icon icon={icon} color={color} size={18} />
        {showsLabel && (
          <Text variant="label" color={color}>
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

interface ChartToolbarProps {
  heading: CursorHeading;
  hasSecondCursor: boolean;
  onToggleSecondCursor: () => void;
  zoomAction: ZoomAction;
  onViewChange: (view: ChartView) => void;
  /** Null in full screen, which its header leaves. */
  onEnterFullScreen: (() => void) | null;
}

export function ChartToolbar(props: ChartToolbarProps): ReactElement {
  const { heading, hasSecondCursor, onToggleSecondCursor, zoomAction, onViewChange, onEnterFullScreen } = props;
  const { nextView } = zoomAction;
  const styles = useStyles();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(Infinity);
  // The window limits the width until the next layout measures it.
  const width = Math.min(measuredWidth, windowWidth - 2 * SPACING.lg);
  const buttonCount = onEnterFullScreen ? 3 : 2;
  const isStacked = width - buttonCount * SIZES.touchTarget < MIN_TITLE_WIDTH * fontScale;
  const caption = heading.caption !== null && (
    <Text variant="caption" color="textSecondary" isTabular>
      {heading.caption}
    </Text>
  );
  return (
    <View onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}>
      <View style={isStacked ? styles.stack : styles.row}>
        <View style={!isStacked && styles.title}>
          <Text variant="bodyStrong" isTabular>
            {heading.title}
          </Text>
          {!hasSecondCursor && caption}
        </View>
        <View style={[styles.row, !isStacked && styles.trailingButtons]}>
          <ToolButton
            {...ZOOM_BUTTONS[zoomAction.kind]}
            showsLabel={width / fontScale >= MIN_WIDTH_WITH_BUTTON_TEXT}
            isHighlighted={nextView !== null}
            disabledReason={nextView ? undefined : 'The chart is not zoomed'}
            onPress={() => nextView && onViewChange(nextView)}
          />
          <ToolButton
            icon={RulerDimensionLine}
            label="Second cursor"
            isChecked={hasSecondCursor}
            onPress={onToggleSecondCursor}
          />
          {onEnterFullScreen && <ToolButton icon={Maximize2} label="Full screen" onPress={onEnterFullScreen} />}
        </View>
      </View>
      {/* The times of two cursors need the full width. */}
      {hasSecondCursor && caption}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  stack: { flexDirection: 'column-reverse' },
  title: { flex: 1, paddingVertical: SPACING.xs },
  // Aligns the last pill, not its touch target, with the card's padding.
  trailingButtons: { marginRight: -SPACING.sm },
  target: { alignItems: 'center', paddingHorizontal: SPACING.xs },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
  highlightedPill: { backgroundColor: colors.accentTint },
  disabled: { opacity: OPACITY.disabled },
}));
