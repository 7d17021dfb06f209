import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RouteOff from 'lucide-react-native/icons/route-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type Failure, failureOf } from '../api/failure';
import { space } from '../theme/tokens';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** `canRetry`: asking again may help. Otherwise the driver has to change something. */
const KINDS = {
  offline: { icon: CloudOff, canRetry: true },
  timeout: { icon: Hourglass, canRetry: true },
  unavailable: { icon: TriangleAlert, canRetry: true },
  noRoute: { icon: RouteOff, canRetry: false },
  outsideMap: { icon: MapPinOff, canRetry: false },
  noLoop: { icon: RouteOff, canRetry: false },
};

const KIND_OF: Partial<Record<Failure, keyof typeof KINDS>> = {
  offline: 'offline',
  timeout: 'timeout',
  NO_ROUTE: 'noRoute',
  OUTSIDE_MAP: 'outsideMap',
  NO_LOOP: 'noLoop',
};

const kindOf = (error: unknown) => KIND_OF[failureOf(error)] ?? 'unavailable';

/** Whether the roads themselves rule the request out, so that no earlier line may stand in for it. */
export const isImpossible = (error: unknown): boolean => !KINDS[kindOf(error)].canRetry;

export function RoutingFailure({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const kind = kindOf(error);
  return (
    <Banner icon={KINDS[kind].icon} title={t(`route.failure.${kind}.title`)} text={t(`route.failure.${kind}.text`)}>
      {KINDS[kind].canRetry && <Button kind="link" label={t('common.retry')} onPress={onRetry} style={styles.retry} />}
    </Banner>
  );
}

const styles = StyleSheet.create({ retry: { marginLeft: -space.sm, marginBottom: -space.sm } });
