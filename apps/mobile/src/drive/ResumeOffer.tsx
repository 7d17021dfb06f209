import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { gps } from '../device/gps';
import { locateQuietly } from '../device/location';
import { i18n, useFormat } from '../i18n/i18n';
import { useSettings } from '../settings/settingsStore';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { toast } from '../ui/toast';
import { closeDrive, interruptedDrive } from './session/journal';
import { useDriveRequest, useStartDrive } from './useStartDrive';

/** At each start of the app: ends any tracking that a crash left running, and offers to go on with that drive. */
export function ResumeOffer(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const startDrive = useStartDrive();
  const timesLost = useDriveRequest((state) => state.timesLost);
  const [found, setFound] = useState<Awaited<ReturnType<typeof interruptedDrive>>>();

  useEffect(() => {
    void Promise.allSettled([
      gps.stopTracking(),
      interruptedDrive(Date.now()).then(setFound),
      // The automatic theme needs to know where the sun sets today.
      useSettings.getState().themeMode === 'auto' && locateQuietly(),
    ]);
  }, [timesLost]);

  if (!found) return null;
  const { drive, plan } = found;
  const close = () => setFound(undefined);
  const leftM = Math.max(0, plan.directions.lengthKm * 1000 - (drive.snapshot.alongM ?? 0));

  function resume() {
    close();
    startDrive(plan, 'drive', drive);
  }
  function end() {
    close();
    closeDrive(drive, false).catch(() => toast(i18n.t('common.keepFailed')));
  }
  return (
    <Sheet
      large
      title={t('drive.resume.title')}
      onClose={close}
      footer={
        <>
          <Button large kind="primary" label={t('drive.resume.action')} onPress={resume} />
          <Button large label={t('drive.end')} onPress={end} />
        </>
      }
    >
      <Text>{t('drive.resume.text', { name: plan.name, distance: format.distance(leftM) })}</Text>
    </Sheet>
  );
}
