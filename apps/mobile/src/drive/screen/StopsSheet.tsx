import { nextNightChangeMs, isNight } from '@scenic/core/night';
import type { RoutedWaypoint } from '@scenic/core/routing/directions';
import { remainingM, remainingS, stopsAhead } from '@scenic/navigation';
import FastForward from 'lucide-react-native/icons/fast-forward';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import Sunset from 'lucide-react-native/icons/sunset';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/i18n';
import { ThemeField } from '../../settings/fields';
import { space } from '../../theme/tokens';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ListRow, SwitchRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { useDrivePrefs } from '../drivePrefs';
import { useNav, useSession } from '../session/context';

const WARNINGS = ['warnsOfHairpins', 'warnsOfViewpoints'] as const;

function StopRow({ stop, isEnd }: { stop: RoutedWaypoint; isEnd?: boolean }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const session = useSession();
  const when = useNav(
    (nav) =>
      `${format.distance(remainingM(nav, stop.atM))} · ${format.time(Date.now() + remainingS(nav, stop.atM) * 1000)}`,
  );
  const skip = () => session.send({ type: 'skipStop', atM: stop.atM });
  return (
    <ListRow
      large
      icon={isEnd ? Flag : MapPin}
      title={stop.name ?? t(isEnd ? 'drive.stops.end' : 'drive.stops.unnamed')}
      subtitle={when}
      trailing={
        !isEnd && <Button large label={t('drive.stops.skip')} onPress={skip} style={{ marginVertical: space.xs }} />
      }
    />
  );
}

function SunsetNote(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { store } = useSession();
  const [sunsetMs] = useState(() => {
    const { nav } = store.getState();
    const changeMs = isNight(nav.route.end, Date.now()) ? null : nextNightChangeMs(nav.route.end, Date.now());
    return changeMs !== null && changeMs < Date.now() + remainingS(nav) * 1000 ? changeMs : null;
  });
  return sunsetMs !== null && <Banner icon={Sunset} text={t('drive.sunset', { time: format.time(sunsetMs) })} />;
}

export function StopsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const stops = useNav(stopsAhead);
  const end = useNav(({ route }) => route.end);
  const prefs = useDrivePrefs();

  function sendAndClose(event: Parameters<typeof session.send>[0]) {
    session.send(event);
    onClose();
  }
  return (
    <Sheet large title={t('drive.stops.title')} onClose={onClose}>
      <View>
        {stops.map((stop, i) => (
          <StopRow key={`${stop.atM} ${i}`} stop={stop} />
        ))}
        <StopRow stop={end} isEnd />
        <ListRow
          large
          icon={FastForward}
          title={t('drive.choice.fastest')}
          subtitle={t('drive.fastestHint')}
          onPress={() => sendAndClose({ type: 'choose', choice: 'fastest' })}
        />
      </View>
      <SunsetNote />
      <Section title={t('drive.voice')}>
        <ListRow large icon={Repeat} title={t('drive.repeat')} onPress={() => sendAndClose({ type: 'repeat' })} />
        {WARNINGS.map((pref) => (
          <SwitchRow
            key={pref}
            large
            title={t(`drive.${pref}`)}
            value={prefs[pref]}
            onChange={(value) => useDrivePrefs.setState({ [pref]: value })}
          />
        ))}
      </Section>
      <ThemeField />
    </Sheet>
  );
}
