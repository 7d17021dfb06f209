import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/Notice';
import { gps } from './gps';
import type { LocationProblem } from './gpsTypes';

/** Says why there is no position, and offers the way to mend it. */
export function LocationNotice({ problem, onRetry }: { problem: LocationProblem; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const isSetting = problem === 'denied' || problem === 'approximate' || problem === 'off';
  const text = t(`device.location.${problem}.text`);
  return (
    <Notice
      icon={MapPinOff}
      title={t(`device.location.${problem}.title`)}
      text={isSetting && !gps.openSettings ? `${text} ${t('device.location.inBrowser')}` : text}
      action={
        isSetting && gps.openSettings
          ? { label: t('device.location.openSettings'), onPress: gps.openSettings }
          : { label: t('common.retry'), onPress: onRetry }
      }
    />
  );
}
