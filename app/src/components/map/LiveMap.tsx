import type { Coordinates } from '@bavn/protocol';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePorts } from '../../hooks/usePorts';
import { elevations, radii, space } from '../../theme/metrics';
import { brandColors } from '../../theme/palette';
import { ColorSchemeContext, usePalette } from '../../theme/usePalette';
import { IconButton } from '../common/IconButton';
import { FontScaleLimit } from '../layout/FontScaleLimit';
import { MapFallback } from './MapFallback';
import { type MarkerAppearance, MarkerView } from './MarkerView';

export interface LiveMarker extends MarkerAppearance {
  id: string;
  position: Coordinates;
}

interface LiveLine {
  id: string;
  path: Coordinates[];
  isDotted?: boolean;
  /** Gray in place of the action color. */
  isMuted?: boolean;
}

interface Props {
  /** Without a map, the first marker that is not the member's own is described. */
  markers: LiveMarker[];
  lines?: LiveLine[];
  /** Defaults to every marker and line. */
  focusPoints?: Coordinates[];
  /** A change of value re-centers a map that the member has moved. */
  focusKey?: string;
  /** Height of a control that floats over the top of the map. */
  topInset?: number;
  /** Defaults to the overlap of `MapSheetScreen`'s sheet. */
  bottomInset?: number;
  /** Shown when there are no `focusPoints`. */
  emptyMessage?: string;
  onPress?: (position: Coordinates) => void;
}

function isOwnMarker({ kind }: LiveMarker): boolean {
  return kind === 'self' || kind === 'selfInAlarm';
}

/** Fills its parent. Screen readers skip the map, so the screen must state the same facts. */
export function LiveMap({
  markers,
  lines = [],
  focusPoints = [
    ...markers.map(marker => marker.position),
    ...lines.flatMap(line => line.path),
  ],
  focusKey = '',
  topInset = 0,
  bottomInset = radii.sheet,
  emptyMessage,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const { MapView } = usePorts();
  const palette = usePalette();
  const colorScheme = useContext(ColorSchemeContext);
  const [recenterCount, setRecenterCount] = useState(0);
  const insets = { top: topInset, bottom: bottomInset };

  if (!MapView || focusPoints.length === 0) {
    return (
      <FontScaleLimit region="pinned">
        <MapFallback
          origin={markers.find(isOwnMarker)?.position}
          target={markers.find(marker => !isOwnMarker(marker))}
          emptyMessage={emptyMessage ?? t('map.noPosition')}
          insets={insets}
        />
      </FontScaleLimit>
    );
  }
  return (
    <View style={StyleSheet.absoluteFill}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <MapView
          markers={markers.map(({ id, position, ...appearance }) => ({
            id,
            position,
            view: <MarkerView {...appearance} />,
            appearanceKey: JSON.stringify(appearance),
          }))}
          lines={lines.map(({ id, path, isDotted = false, isMuted }) => ({
            id,
            path,
            isDotted,
            color: isMuted ? brandColors.staleMarker : palette.action,
          }))}
          focusPoints={focusPoints}
          focusKey={`${focusKey}:${recenterCount}`}
          insets={insets}
          colorScheme={colorScheme}
          onPress={onPress}
        />
      </View>
      <View
        style={[
          styles.recenter,
          {
            top: topInset + space.sm,
            backgroundColor: palette.card,
            borderColor: palette.line,
          },
        ]}
      >
        <IconButton
          icon="center-focus-strong"
          label={t('map.recenter')}
          color={palette.quietText}
          onPress={() => setRecenterCount(count => count + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  recenter: {
    position: 'absolute',
    right: space.sm,
    borderRadius: radii.round,
    borderWidth: 1,
    boxShadow: elevations.floating,
  },
});
