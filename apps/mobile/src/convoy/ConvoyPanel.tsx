import { isAtRegroup, type PlacedCar } from '@scenic/core/convoy/convoy';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import OctagonPause from 'lucide-react-native/icons/octagon-pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../i18n/i18n';
import { makeStyles } from '../theme/theme';
import { type ColorName, floatingPlate, size, space } from '../theme/tokens';
import { type Glyph, Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { metresToRegroup } from './alerts';
import { ConvoySheet } from './ConvoySheet';
import { type LiveConvoy, useConvoy } from './convoyStore';

interface Line {
  icon: Glyph;
  text: string;
  value?: string;
  color?: ColorName;
}

function useLines(convoy: LiveConvoy): Line[] {
  const { t } = useTranslation();
  const format = useFormat();
  const { cars, me, regroup, isOutOfTouch } = convoy;
  if (isOutOfTouch) return [{ icon: CloudOff, text: t('convoy.outOfTouch'), color: 'caution' }];

  const neighbour = (icon: Glyph, car: PlacedCar | undefined, gapM: number | null | undefined): Line[] =>
    car && typeof gapM === 'number' ? [{ icon, text: car.displayName, value: format.distance(gapM) }] : [];
  const place = me ? cars.indexOf(me) : -1;
  const behind = me && cars.at(place + 1);
  const lines = [...neighbour(ArrowUp, cars.at(place - 1), me?.gapM), ...neighbour(ArrowDown, behind, behind?.gapM)];
  if (lines.length === 0)
    lines.push({ icon: Users, text: t(cars.length > (me ? 1 : 0) ? 'convoy.title' : 'convoy.alone') });

  const troubled = cars.filter((car) => car.trouble && car !== me);
  if (troubled.length > 0) {
    const [{ trouble, displayName }] = troubled;
    const value = troubled.length > 1 ? `+${troubled.length - 1}` : undefined;
    lines.push({
      icon: TriangleAlert,
      text: `${displayName}: ${t(`convoy.trouble.${trouble!}`)}`,
      value,
      color: 'caution',
    });
  }
  if (regroup) {
    const aheadM = metresToRegroup(convoy) ?? 0;
    const isThere = aheadM <= 0 || (me && isAtRegroup(me, regroup));
    const here = cars.filter((car) => isAtRegroup(car, regroup)).length;
    const value = isThere ? t('convoy.regroup.arrived', { here, all: cars.length }) : format.distance(aheadM);
    lines.push({ icon: OctagonPause, text: t('convoy.regroup.title'), value, color: 'accent' });
  }
  return lines;
}

function Plate({ convoy, onPress }: { convoy: LiveConvoy; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { cars, me, isSharing } = convoy;
  const lines = useLines(convoy);
  return (
    <Touchable role="button" aria-label={t('convoy.title')} onPress={onPress} style={styles.plate}>
      <View style={styles.place}>
        <Icon icon={isSharing ? Users : EyeOff} color="water" />
        <Text face="bold">
          {typeof me?.alongM === 'number' ? `${cars.indexOf(me) + 1}/${cars.length}` : cars.length}
        </Text>
      </View>
      <View style={styles.lines}>
        {lines.map(({ icon, text, value, color }, i) => (
          <View key={i} style={styles.line}>
            <Icon icon={icon} color={color} size={18} />
            <Text color={color} face={color && 'semibold'} numberOfLines={1} style={styles.text}>
              {text}
            </Text>
            <Text color={color} face="bold">
              {value}
            </Text>
          </View>
        ))}
      </View>
    </Touchable>
  );
}

/** This car's place in the convoy, the gaps to its neighbours, and what needs attention. */
export function ConvoyPanel(): ReactNode {
  const { convoy } = useConvoy();
  const [isOpen, setOpen] = useState(false);
  if (!convoy) return null;
  return (
    <>
      <Plate convoy={convoy} onPress={() => setOpen(true)} />
      {isOpen && <ConvoySheet convoy={convoy} onClose={() => setOpen(false)} />}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  plate: {
    ...floatingPlate(colors),
    minHeight: size.driveTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  place: { alignItems: 'center', paddingRight: space.md, borderRightWidth: 1, borderColor: colors.rule },
  lines: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
}));
