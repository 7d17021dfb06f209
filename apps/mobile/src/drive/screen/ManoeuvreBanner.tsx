import type { Highlight } from '@scenic/core/routing/directions';
import {
  isOnUnmappedRoad,
  type Manoeuvre,
  type NavState,
  lastManoeuvre,
  nextManoeuvre,
  nextPass,
  pointerToLine,
  remainingM,
  roadNumberOf,
  thenManoeuvre,
  wordManoeuvre,
} from '@scenic/navigation';
import Mountain from 'lucide-react-native/icons/mountain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/i18n';
import { useSettings } from '../../settings/settingsStore';
import { makeStyles, useTheme } from '../../theme/theme';
import { floatingShadow, radius, space } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Shield } from '../../ui/Shield';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useNav, useSession } from '../session/context';
import { Arrow, ManoeuvreIcon } from './ManoeuvreIcon';
import { arrowShape } from './manoeuvreShape';

const ICON_SIZE = 76;
const POINTER_STEP_DEG = 15;
/** With this far to the next manoeuvre, there is room for the scenery. */
const OPEN_ROAD_M = 1000;
const PASS_SHOWN_FROM_M = 20_000;

/** Light on dark by day and by night: a white plate would dazzle in the dark. */
function usePlate() {
  const { scheme, colors } = useTheme();
  const ink = scheme === 'dark' ? 'ink' : 'paper';
  return { ink, inkColor: colors[ink], ground: scheme === 'dark' ? colors.wash : colors.ink } as const;
}

/** Finer figures would flicker, and nobody steers by them. */
const coarseM = (metres: number) => (metres > 300 && metres < 1000 ? Math.round(metres / 50) * 50 : metres);

const metresToShow = (nav: NavState) => pointerToLine(nav)?.distanceM ?? remainingM(nav, nextManoeuvre(nav).atM);

function Distance(): ReactNode {
  const format = useFormat();
  const distance = useNav((nav) => format.distance(coarseM(metresToShow(nav))));
  return (
    <Text variant="drive" color={usePlate().ink} numberOfLines={1}>
      {distance}
    </Text>
  );
}

interface FaceProps {
  icon: ReactNode;
  title: string;
  detail?: string;
  roadNumber?: string;
  hasDistance?: boolean;
}

function Face({ icon, title, detail, roadNumber, hasDistance = true }: FaceProps): ReactNode {
  const styles = useStyles();
  const { ink } = usePlate();
  return (
    <View style={styles.face}>
      {icon}
      <View style={styles.words}>
        <View style={styles.topLine}>
          {hasDistance && <Distance />}
          {roadNumber !== undefined && <Shield text={roadNumber} large />}
        </View>
        <Text aria-live="polite" variant="title" face="semibold" color={ink} numberOfLines={2}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text color={ink} numberOfLines={2} style={styles.detail}>
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

/** With `following`, the manoeuvre is an arrival that is still far off, and the road to follow is what matters. */
const Turn = memo(function Turn({ manoeuvre, following }: { manoeuvre: Manoeuvre; following?: Manoeuvre }) {
  const language = useSettings((settings) => settings.language);
  const { inkColor } = usePlate();
  const action = wordManoeuvre(manoeuvre, language, { namesRoad: false });
  const road = manoeuvre.type === 'arrive' ? following?.name : manoeuvre.destinations?.join(' · ') || manoeuvre.name;
  return (
    <Face
      icon={
        following ? (
          <Arrow shape={arrowShape(0)} size={ICON_SIZE} color={inkColor} />
        ) : (
          <ManoeuvreIcon manoeuvre={manoeuvre} size={ICON_SIZE} color={inkColor} />
        )
      }
      title={road || action}
      detail={road ? action : undefined}
      roadNumber={roadNumberOf(following ?? manoeuvre)}
    />
  );
});

function Then({ manoeuvre }: { manoeuvre: Manoeuvre }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useSettings((settings) => settings.language);
  const { ink, inkColor } = usePlate();
  return (
    <View style={styles.then}>
      <Text variant="legend" color={ink}>
        {t('drive.then')}
      </Text>
      <ManoeuvreIcon manoeuvre={manoeuvre} size={30} color={inkColor} />
      <Text face="semibold" color={ink} numberOfLines={1} style={styles.words}>
        {wordManoeuvre(manoeuvre, language, { namesRoad: false })}
      </Text>
    </View>
  );
}

function PassAhead({ pass: { name, elevationM, atM } }: { pass: Highlight }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { ink } = usePlate();
  const distance = useNav((nav) => format.distance(coarseM(remainingM(nav, atM))));
  return (
    <View style={styles.then}>
      <Icon icon={Mountain} color={ink} />
      <Text face="italic" color={ink} numberOfLines={1} style={styles.words}>
        {[name ?? t('drive.pass'), ...(elevationM === undefined ? [] : [format.height(elevationM)])].join(', ')}
      </Text>
      <Text face="semibold" color={ink}>
        {distance}
      </Text>
    </View>
  );
}

function selectFace(nav: NavState) {
  const next = nextManoeuvre(nav);
  const pass = nextPass(nav);
  const isOpenRoad = !nav.deviation && remainingM(nav, next.atM) > OPEN_ROAD_M;
  const pointerDeg = pointerToLine(nav)?.turnDeg;
  return {
    deviation: nav.deviation?.kind,
    pointerDeg: pointerDeg === undefined ? 180 : Math.round(pointerDeg / POINTER_STEP_DEG) * POINTER_STEP_DEG,
    isUnmapped: isOnUnmappedRoad(nav),
    next,
    following: isOpenRoad && next.type === 'arrive' ? lastManoeuvre(nav) : undefined,
    then: nav.deviation || isOpenRoad ? undefined : thenManoeuvre(nav),
    pass: isOpenRoad && pass && remainingM(nav, pass.atM) < PASS_SHOWN_FROM_M ? pass : undefined,
  };
}

/** The next thing to do. A tap says it again. */
export const ManoeuvreBanner = memo(function ManoeuvreBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const session = useSession();
  const { ink, inkColor, ground } = usePlate();
  const { deviation, pointerDeg, isUnmapped, next, following, then, pass } = useNav(selectFace);
  return (
    <Touchable
      feedback="dim"
      accessibilityHint={t('drive.repeat')}
      testID="manoeuvre"
      onPress={() => session.send({ type: 'repeat' })}
      style={[styles.plate, { backgroundColor: ground }]}
    >
      {deviation ? (
        <Face
          icon={<Arrow shape={arrowShape(pointerDeg)} size={ICON_SIZE} color={inkColor} />}
          title={t(`drive.deviation.${deviation}`)}
          detail={deviation === 'wrongWay' ? undefined : t('drive.asTheCrowFlies')}
          hasDistance={deviation !== 'wrongWay'}
        />
      ) : (
        <Turn manoeuvre={next} following={following} />
      )}
      {then && <Then manoeuvre={then} />}
      {pass && <PassAhead pass={pass} />}
      {isUnmapped && !deviation && (
        <View style={styles.then}>
          <Text color={ink}>{t('drive.unmapped')}</Text>
        </View>
      )}
    </Touchable>
  );
});

const useStyles = makeStyles((colors) => ({
  plate: { borderWidth: 1, borderColor: colors.outline, borderRadius: radius.plate, ...floatingShadow },
  face: { flexDirection: 'row', alignItems: 'center', gap: space.lg, padding: space.md, paddingRight: space.lg },
  words: { flex: 1 },
  topLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  detail: { opacity: 0.85 },
  then: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
}));
