import CirclePlay from 'lucide-react-native/icons/circle-play';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DrivePlan } from '../drive/drivePlan';
import { useStartDrive } from '../drive/useStartDrive';
import { Button, ButtonRow } from '../ui/Button';

/** `busy`: the line on show is about to be replaced, so it must not be driven. */
export function DriveButtons({ busy, ...plan }: DrivePlan & { busy: boolean }): ReactNode {
  const { t } = useTranslation();
  const startDrive = useStartDrive();
  return (
    <ButtonRow>
      <Button
        icon={CirclePlay}
        label={t('route.preview')}
        disabled={busy}
        onPress={() => startDrive(plan, 'preview')}
      />
      <Button
        fill
        kind="primary"
        icon={Navigation}
        label={t('route.navigate')}
        busy={busy}
        onPress={() => startDrive(plan, 'drive')}
      />
    </ButtonRow>
  );
}
