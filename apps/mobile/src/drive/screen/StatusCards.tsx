import { type Choice, hasSignal, type NavState, type Offer } from '@scenic/navigation';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import Signpost from 'lucide-react-native/icons/signpost';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../api/connection';
import { useFormat } from '../../i18n/i18n';
import { makeStyles } from '../../theme/theme';
import { floatingShadow, radius, space } from '../../theme/tokens';
import { Button, ButtonRow } from '../../ui/Button';
import { type Glyph, Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { useDrive, useNav, useSession } from '../session/context';

interface CardProps {
  icon: Glyph;
  title: string;
  text?: string;
  actions?: { label: string; onPress: () => void }[];
  onDismiss?: () => void;
}

function Card({ icon, title, text, actions, onDismiss }: CardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="status" style={styles.card}>
      <View style={styles.heading}>
        <Icon icon={icon} color="caution" size={24} />
        <View style={styles.words}>
          <Text face="bold">{title}</Text>
          {text !== undefined && <Text variant="small">{text}</Text>}
        </View>
        {onDismiss && (
          <IconButton icon={X} label={t('common.close')} large onPress={onDismiss} style={styles.dismiss} />
        )}
      </View>
      {actions && (
        <ButtonRow>
          {actions.map((action, i) => (
            <Button key={action.label} kind={i === 0 ? 'primary' : 'secondary'} large fill {...action} />
          ))}
        </ButtonRow>
      )}
    </View>
  );
}

function OfferCard({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const session = useSession();
  const skipped = useNav(({ alongM }) => (offer.type === 'skipAhead' ? format.distance(offer.toM - alongM) : ''));
  const choose = (choice: Choice) => () => session.send({ type: 'choose', choice });
  const option = (choice: Exclude<Choice, 'dismiss'>) => ({
    label: t(`drive.choice.${choice}`),
    onPress: choose(choice),
  });

  if (offer.type === 'farFromRoute') {
    return (
      <Card icon={Signpost} title={t('drive.offer.farFromRoute')} actions={[option('toStart'), option('nearest')]} />
    );
  }
  if (offer.type === 'missedStop') {
    const { stop, isBehind } = offer;
    const skip = isBehind ? choose('dismiss') : () => session.send({ type: 'skipStop', atM: stop.atM });
    const goBack = isBehind ? () => session.send({ type: 'addStop', stop }) : choose('dismiss');
    return (
      <Card
        icon={Signpost}
        title={t('drive.offer.missedStop', { name: stop.name ?? t('drive.stops.unnamed') })}
        actions={[
          { label: t('drive.stops.skip'), onPress: skip },
          { label: t('drive.stops.keep'), onPress: goBack },
        ]}
      />
    );
  }
  return (
    <Card
      icon={Signpost}
      title={t(`drive.offer.${offer.type}`, { distance: skipped })}
      actions={[option(offer.type === 'joinedPartway' ? 'toStart' : offer.type)]}
      onDismiss={choose('dismiss')}
    />
  );
}

function signalStatus(nav: NavState): 'estimated' | 'waiting' | 'lost' | undefined {
  if (nav.estimatedM !== null && !hasSignal(nav)) return 'estimated';
  if (nav.motion.fix === null) return 'waiting';
  // A browser sends no fixes while it stands still.
  return hasSignal(nav) || (nav.motion.fix.speedMps ?? 0) < 1 ? undefined : 'lost';
}

/** What the driver should know besides the next turn: at most one question and one status. */
export const StatusCards = memo(function StatusCards(): ReactNode {
  const { t } = useTranslation();
  const { store, preview } = useSession();
  const isOnline = useIsOnline();
  const canReroute = useDrive(({ reroutesOffline }) => isOnline || reroutesOffline);
  const { offer, isRouting, outcome, signal, trouble } = useDrive(({ nav, trouble }) => ({
    offer: nav.offer,
    // A retry does not make the last failure flicker.
    isRouting: nav.rerouting.pending !== null && nav.rerouting.outcome === null,
    outcome: nav.rerouting.outcome,
    signal: preview ? undefined : signalStatus(nav),
    trouble,
  }));
  const failure = outcome !== null && outcome !== 'sameRoad' ? outcome : canReroute ? undefined : 'offline';

  function status() {
    if (trouble === 'noTracking') {
      return <Card icon={TriangleAlert} title={t('drive.noTracking.title')} text={t('drive.noTracking.text')} />;
    }
    if (isRouting) return <Card icon={RefreshCw} title={t('drive.rerouting')} />;
    if (signal && !outcome && (signal !== 'lost' || canReroute))
      return <Card icon={SatelliteDish} title={t(`drive.signal.${signal}`)} />;
    if (failure)
      return <Card icon={failure === 'offline' ? CloudOff : TriangleAlert} title={t(`drive.failure.${failure}`)} />;
    if (trouble !== 'noVoice' || offer) return null;
    const dismiss = () => store.setState({ trouble: null });
    return (
      <Card icon={VolumeOff} title={t('drive.noVoice.title')} text={t('drive.noVoice.text')} onDismiss={dismiss} />
    );
  }

  return (
    <>
      {offer && <OfferCard offer={offer} />}
      {status()}
    </>
  );
});

const useStyles = makeStyles((colors) => ({
  card: {
    gap: space.md,
    padding: space.md,
    borderRadius: radius.plate,
    backgroundColor: colors.sheet,
    ...floatingShadow,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  dismiss: { marginVertical: -space.md, marginRight: -space.md },
}));
