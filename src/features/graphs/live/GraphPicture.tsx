import { useRef, type ReactElement } from 'react';
import { Image, View } from 'react-native';

import { getTimestampAt } from '@/chart/timeAxis';
import { DEVICE_TYPE_LABELS } from '@/domain/device';
import { getEnumLabel } from '@/domain/enumValue';
import type { Recording } from '@/domain/recording';
import { formatDateTimeWithOffset } from '@/ui/formatTime';
import { Text } from '@/ui/Text';
import { createStyles, RADII, SPACING, useTheme } from '@/ui/theme';

import type { RecordingImage } from '../RecordingView';

/** Returns the times of the first and the last sample, on two lines. */
function describePeriod({ timesS, timeOrigin }: Recording): string | null {
  if (timeOrigin === null) return null;
  const [start, end] = [timesS.at(0), timesS.at(-1)].map((timeS = 0) =>
    formatDateTimeWithOffset(getTimestampAt(timeOrigin, timeS)),
  );
  return `From ${start}\nto ${end}`;
}

export interface GraphPictureProps {
  recording: Recording;
  image: RecordingImage;
  /** Receives the view to capture, once its image is displayed. */
  onLoad: (view: View) => void;
  onError: (error: Error) => void;
}

/** The chart's image with its device, time and legend, as native views: a captured WebView can be blank. */
export function GraphPicture({ recording, image, onLoad, onError }: GraphPictureProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const viewRef = useRef<View>(null);
  const { device } = recording;
  const { dataUrl, width, height, legend } = image;
  // The file must not depend on the phone's text size.
  const textProps = { maxFontSizeMultiplier: 1 };
  return (
    <View ref={viewRef} aria-hidden collapsable={false} style={[styles.picture, { width }]}>
      <View style={styles.caption}>
        <Text variant="title" {...textProps}>
          {device?.name}
        </Text>
        <Text variant="caption" color="textSecondary" {...textProps}>
          {device && `Live graph · ${getEnumLabel(DEVICE_TYPE_LABELS, device.type)} · Serial ${device.serial}`}
        </Text>
        <Text variant="caption" color="textSecondary" {...textProps}>
          {describePeriod(recording)}
        </Text>
      </View>
      <Image
        testID="graph-picture-image"
        source={{ uri: dataUrl }}
        // Android would otherwise be fading the image in during the capture.
        fadeDuration={0}
        onLoad={() => viewRef.current && onLoad(viewRef.current)}
        onError={() => onError(new Error('graph picture failed: the chart image could not be decoded'))}
        style={{ width, height }}
      />
      <View style={styles.legend}>
        {legend.map(({ name, unit, color }) => (
          <View key={name} style={styles.legendEntry}>
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <Text variant="captionStrong" {...textProps}>{`${name} (${unit})`}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  picture: { position: 'absolute', gap: SPACING.sm, paddingVertical: SPACING.lg, backgroundColor: colors.surface },
  caption: { paddingHorizontal: SPACING.lg },
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs, paddingHorizontal: SPACING.lg },
  // Three to a row keeps the phases of one quantity together.
  legendEntry: { width: '33%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  swatch: { width: 16, height: 3, borderRadius: RADII.pill },
}));
