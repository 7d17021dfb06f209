import { isMoving, shownAlongM } from '@scenic/navigation';

import { type ReactNode, useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConvoyPanel } from '../../convoy/ConvoyPanel';
import { useScreenAwake } from '../../device/useScreenAwake';
import { PlacesAhead } from '../../places/PlacesAhead';
import { radius, size, space } from '../../theme/tokens';
import { useDrive, useNav, useSession } from '../session/context';
import { type CameraMode, DriveMap } from './DriveMap';
import { ManoeuvreBanner } from './ManoeuvreBanner';
import { MapControls } from './MapControls';
import { PreviewBar } from './PreviewBar';
import { StatusCards } from './StatusCards';
import { StopsSheet } from './StopsSheet';
import { TripPanel } from './TripPanel';

/** The usual heights of what covers the map. The camera keeps to these, so that it does not jump with each card. */
const COVER = { banner: 136, panel: 124, previewBar: 64 };
const LOW_SCREEN = 700;
const RECENTRE_AFTER_MS = 15_000;
const PLACES_STEP_M = 100;

function Places({ onClose }: { onClose: () => void }): ReactNode {
  const session = useSession();
  const { directions, alongM } = useDrive(({ directions, nav }) => ({
    directions,
    alongM: Math.floor(shownAlongM(nav) / PLACES_STEP_M) * PLACES_STEP_M,
  }));
  return (
    <PlacesAhead
      directions={directions}
      alongM={alongM}
      onClose={onClose}
      onAddStop={({ lat, lng, name }) => {
        session.send({ type: 'addStop', stop: { lat, lng, name } });
        onClose();
      }}
    />
  );
}

/** A map that was brushed by a glove comes back by itself. */
function Recentre({ onDue }: { onDue: (camera: CameraMode) => void }): null {
  const isDriving = useNav(isMoving);
  useEffect(() => {
    if (!isDriving) return;
    const timer = setTimeout(() => onDue('follow'), RECENTRE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isDriving, onDue]);
  return null;
}

/** Lays the drive out. Each part follows the engine by itself, so a fix never renders this again. */
export function DriveView({ onEnd }: { onEnd: () => void }): ReactNode {
  useScreenAwake();
  const { preview } = useSession();
  const { width, height } = useWindowDimensions();
  const safe = useSafeAreaInsets();
  const [camera, setCamera] = useState<CameraMode>('follow');
  const [pans, setPans] = useState(0);
  const [sheet, setSheet] = useState<'stops' | 'places'>();
  const closeSheet = () => setSheet(undefined);
  const openStops = useCallback(() => setSheet('stops'), []);
  const openPlaces = useCallback(() => setSheet('places'), []);
  const onPan = useCallback(() => {
    setCamera('free');
    setPans((count) => count + 1);
  }, []);

  const isBeside = width > height || width >= size.wideFrom;
  const columnWidth = Math.min(size.column, width * 0.44);
  const insets = useMemo(() => {
    const bottom = safe.bottom + (preview ? COVER.previewBar : 0);
    return isBeside
      ? { top: safe.top, left: safe.left + columnWidth + space.sm, right: safe.right, bottom: bottom + space.xs }
      : { top: safe.top + COVER.banner, left: 0, right: 0, bottom: bottom + COVER.panel };
  }, [safe, preview, isBeside, columnWidth]);

  const overMap = (
    <>
      <View style={styles.fill} />
      <MapControls camera={camera} onCamera={setCamera} onPlaces={openPlaces} isLow={height < LOW_SCREEN} />
      {preview && <PreviewBar preview={preview} />}
    </>
  );
  const edges = {
    paddingTop: safe.top + space.sm,
    paddingLeft: safe.left + space.sm,
    paddingRight: safe.right + space.sm,
  };

  return (
    <View style={styles.screen}>
      <DriveMap camera={camera} insets={insets} onPan={onPan} />
      {isBeside ? (
        <View style={[styles.overlay, styles.beside, edges, { paddingBottom: Math.max(space.sm, safe.bottom) }]}>
          <View style={[styles.column, { width: columnWidth }]}>
            <ManoeuvreBanner />
            <TripPanel onEnd={onEnd} onStops={openStops} style={styles.floatingPanel} />
          </View>
          <View style={[styles.fill, styles.stack]}>
            <View style={[styles.stack, styles.cards]}>
              <StatusCards />
              <ConvoyPanel />
            </View>
            {overMap}
          </View>
        </View>
      ) : (
        <View style={styles.overlay}>
          <View style={[styles.fill, styles.stack, edges, { paddingBottom: space.sm }]}>
            <ManoeuvreBanner />
            <StatusCards />
            <ConvoyPanel />
            {overMap}
          </View>
          <TripPanel onEnd={onEnd} onStops={openStops} style={[styles.dockedPanel, { paddingBottom: safe.bottom }]} />
        </View>
      )}
      {camera === 'free' && <Recentre key={pans} onDue={setCamera} />}
      {sheet === 'stops' && <StopsSheet onClose={closeSheet} />}
      {sheet === 'places' && <Places onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  beside: { flexDirection: 'row', gap: space.sm },
  column: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  fill: { flex: 1, pointerEvents: 'box-none' },
  stack: { gap: space.sm, pointerEvents: 'box-none' },
  cards: { maxWidth: size.column },
  dockedPanel: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  floatingPanel: { borderRadius: radius.plate },
});
