import type { Directions } from '@scenic/core/routing/directions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../i18n/i18n';
import { makeStyles, useTheme } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { Plan } from './plan';
import { chooseRoute } from './planStore';

interface RouteChoicesProps {
  mode: Plan['mode'];
  routes: Directions[];
  chosen: Directions;
}

/** The alternatives side by side. Each carries a sample of its line's colour, as a legend does. */
export function RouteChoices({ mode, routes, chosen }: RouteChoicesProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" style={styles.choices}>
      {routes.map((route, index) => {
        const isChosen = route === chosen;
        const name =
          mode === 'loop'
            ? t('planner.loop.numbered', { number: index + 1 })
            : t(index === 0 ? 'planner.fastest' : 'planner.scenic');
        const [time, length] = [format.duration(route.durationS), format.distance(route.lengthKm * 1000)];
        const [headline, ...details] = [
          ...(mode === 'loop' ? [length, time] : [time, length]),
          t('route.merit.bends', { count: route.facts.bends }),
        ];
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={isChosen}
            onPress={() => chooseRoute(index)}
            style={[styles.choice, isChosen && styles.chosen]}
          >
            <View style={styles.name}>
              <View style={[styles.sample, { backgroundColor: isChosen ? colors.accent : colors.water }]} />
              <Text variant="legend" color={isChosen ? 'accent' : 'inkSoft'} style={styles.shrink}>
                {name}
              </Text>
            </View>
            <Text variant="heading">{headline}</Text>
            <Text variant="small" color="inkSoft">
              {details.join(routes.length > 2 ? '\n' : ' · ')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  choices: { flexDirection: 'row', gap: space.sm },
  choice: { flex: 1, padding: space.sm, borderWidth: 1, borderColor: colors.outline, borderRadius: radius.plate },
  chosen: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  sample: { width: 14, height: 4, borderRadius: 2 },
  shrink: { flexShrink: 1 },
}));
