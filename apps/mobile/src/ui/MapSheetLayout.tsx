import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, type LayoutChangeEvent, Pressable, StyleSheet, View } from 'react-native';
import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useIsWide } from '../theme/theme';
import { floatingShadow, radius, size, space } from '../theme/tokens';
import { Footer, useBottomInset } from './Footer';
import { nearestStop, type SheetStop, type StopHeights } from './sheetStops';
import { useVerticalDrag } from './useVerticalDrag';

const HALF_SHARE = 0.56;
const MAP_STRIP = size.target + 2 * space.sm;

/** On the web a screen under another measures zero, and must stay as it is for the way back. */
const heightTo =
  (set: (height: number) => void) =>
  ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    layout.height > 0 && set(layout.height);

export interface MapSheetLayoutProps {
  /** Gets the edges of the map that the sheet and the system's bars cover. */
  map: (insets: EdgeInsets) => ReactNode;
  /** Floating controls, in a row along the top of the map. */
  controls?: ReactNode;
  /** Always visible, and the part that drags the sheet. */
  header: ReactNode;
  footer?: ReactNode;
  /** Brings its own scrolling. */
  children: ReactNode;
  /** Give both to move the sheet from outside. */
  stop?: SheetStop;
  onStopChange?: (stop: SheetStop) => void;
}

/** A map under a sheet that can be dragged between three heights; on a wide screen, beside a column. */
export function MapSheetLayout({
  map,
  controls,
  header,
  footer,
  children,
  ...outside
}: MapSheetLayoutProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const safe = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [ownStop, setOwnStop] = useState<SheetStop>('half');
  const { stop = ownStop, onStopChange = setOwnStop } = outside;
  const [room, setRoom] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);

  const full = room - safe.top - MAP_STRIP;
  const low = Math.min(full, headerHeight + (footer ? footerHeight : bottomInset));
  const heights = { low, half: Math.max(low, Math.round(room * HALF_SHARE)), full };
  const { height, dragProps } = useSheetHeight(heights, stop, onStopChange);

  const covered = isWide ? safe.bottom : Math.min(heights[stop], heights.half);
  const left = isWide ? 0 : safe.left;
  const insets = useMemo(() => ({ top: safe.top, right: safe.right, bottom: covered, left }), [safe, covered, left]);

  return (
    <View style={[styles.layout, isWide && styles.sideBySide]} onLayout={heightTo(setRoom)}>
      {room > 0 && (
        <>
          <View style={styles.map}>
            {map(insets)}
            <View style={[styles.controls, { top: safe.top, left, right: safe.right }]}>{controls}</View>
          </View>
          <Animated.View
            style={
              isWide
                ? [styles.column, { paddingTop: safe.top + space.xl }]
                : [styles.sheet, { height, paddingLeft: left, paddingRight: safe.right }]
            }
          >
            <View
              {...(!isWide && dragProps)}

              onLayout={heightTo(setHeaderHeight)}
            >
              {!isWide && (
                <Pressable
                  role="button"
                  aria-label={t(stop === 'full' ? 'common.lowerSheet' : 'common.raiseSheet')}
                  hitSlop={space.md}
                  onPress={() => onStopChange(stop === 'half' ? 'full' : 'half')}
                  style={styles.grip}
                >
                  <View style={styles.gripBar} />
                </Pressable>
              )}
              {header}
            </View>
            <View style={styles.body}>{children}</View>
            {footer && (
              <View onLayout={heightTo(setFooterHeight)}>
                <Footer>{footer}</Footer>
              </View>
            )}
          </Animated.View>
        </>
      )}
    </View>
  );
}

function useSheetHeight(heights: StopHeights, stop: SheetStop, onStopChange: (stop: SheetStop) => void) {
  const resting = heights[stop];
  const [height] = useState(() => new Animated.Value(0));
  const [releases, setReleases] = useState(0);

  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    if (resting > 0)
      Animated.timing(height, { toValue: resting, duration: 220, easing, useNativeDriver: false }).start();
  }, [height, resting, releases]);

  const dragProps = useVerticalDrag({
    onMove: (dy) => height.setValue(Math.min(heights.full, Math.max(heights.low, resting - dy))),
    onEnd(dy, dyPerMs) {
      onStopChange(nearestStop(heights, resting - dy, -dyPerMs));
      setReleases((count) => count + 1);
    },
  });
  return { height, dragProps };
}

const useStyles = makeStyles((colors) => ({
  layout: { flex: 1, overflow: 'hidden', backgroundColor: colors.paper },
  sideBySide: { flexDirection: 'row-reverse' },
  map: { flex: 1 },
  controls: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    padding: space.sm,
    pointerEvents: 'box-none',
  },
  sheet: {
    ...StyleSheet.absoluteFill,
    top: undefined,
    borderTopWidth: 1,
    borderColor: colors.rule,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
    ...floatingShadow,
  },
  column: { width: size.column, borderRightWidth: 1, borderColor: colors.rule, backgroundColor: colors.sheet },
  grip: { height: space.xl, alignItems: 'center', justifyContent: 'center' },
  gripBar: { width: 36, height: 4, borderRadius: 2, backgroundColor: colors.outline },
  body: { flex: 1, overflow: 'hidden' },
}));
