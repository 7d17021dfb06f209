import type { LineCheck } from '@scenic/core/routing/requests';
import Construction from 'lucide-react-native/icons/construction';
import { type ReactNode, useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, AppState } from 'react-native';
import { api } from '../api/client';
import { gps } from '../device/gps';
import type { LocationProblem } from '../device/gpsTypes';
import { LocationNotice } from '../device/LocationNotice';
import { i18n, useFormat } from '../i18n/i18n';
import { noticeText } from '../route/noticeText';
import { useTheme } from '../theme/theme';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Figures } from '../ui/Figures';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { checkOnDevice } from '../offline/drive/downloadedRoads';
import { toast } from '../ui/toast';
import { onDetour, stillToDrive } from './stillToDrive';
import type { DriveRequest } from './useStartDrive';

/** A driver with the engine running waits no longer than this. */
const CHECK_TIMEOUT_MS = 5000;

type Hindrance = { problem: LocationProblem } | { check: LineCheck };

async function checkClosures(request: DriveRequest): Promise<LineCheck | undefined> {
  const { polyline, waypoints, gaps } = stillToDrive(request);
  const line = { ...request.plan.options, polyline, waypoints, gaps };
  try {
    const signal = AbortSignal.timeout(CHECK_TIMEOUT_MS);
    return await api.routing.check(line, { signal });
  } catch {
    const check = await checkOnDevice(line).catch(() => undefined);
    if (!check) toast(i18n.t('drive.closures.unchecked'));
    return check;
  }
}

async function hindranceTo(request: DriveRequest, mayAsk: boolean): Promise<Hindrance | undefined> {
  const access = await (mayAsk ? gps.requestAccess() : gps.access());
  if (access !== 'granted') return { problem: access === 'notAsked' ? 'denied' : access };
  const check = await checkClosures(request);
  return check?.closures.length ? { check } : undefined;
}

interface PreDriveProps {
  request: DriveRequest;
  onReady: (request: DriveRequest) => void;
}

/** What comes before a real drive: the permission, and today's closures. Usually it passes in a moment. */
export function PreDrive({ request, onReady }: PreDriveProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const [hindrance, setHindrance] = useState<Hindrance>();
  const [attempt, setAttempt] = useState({ mayAsk: true });
  const { plan } = request;
  const retry = useCallback(() => setAttempt({ mayAsk: true }), []);
  const setOff = useEffectEvent(() => onReady(request));

  useEffect(() => {
    let isCurrent = true;
    void hindranceTo(request, attempt.mayAsk).then((found) => isCurrent && (found ? setHindrance(found) : setOff()));
    return () => void (isCurrent = false);
  }, [request, attempt]);

  const problem = hindrance && 'problem' in hindrance ? hindrance.problem : undefined;
  useEffect(() => {
    if (!problem) return;
    // The driver may be coming back from Settings.
    const waking = AppState.addEventListener('change', (state) => state === 'active' && setAttempt({ mayAsk: false }));
    return () => waking.remove();
  }, [problem]);

  if (problem) {
    const preview = () => onReady({ plan, mode: 'preview' });
    return (
      <Screen title={plan.name} footer={<Button label={t('drive.preview.instead')} onPress={preview} />}>
        <LocationNotice problem={problem} onRetry={retry} />
      </Screen>
    );
  }
  if (!hindrance || !('check' in hindrance)) {
    return (
      <Screen title={plan.name}>
        <ActivityIndicator size="large" color={colors.inkSoft} />
        <Text color="inkSoft" centered>
          {t('drive.closures.checking')}
        </Text>
      </Screen>
    );
  }

  const { closures, detour } = hindrance.check;
  const footer = (
    <>
      {detour && (
        <Button
          large
          kind="primary"
          label={t('drive.closures.takeDetour')}
          onPress={() => onReady(onDetour(request, detour))}
        />
      )}
      <Button large label={t('drive.closures.keep')} onPress={() => onReady(request)} />
    </>
  );
  return (
    <Screen title={plan.name} footer={footer}>
      <Text role="heading" variant="title">
        {t('drive.closures.title')}
      </Text>
      {closures.map((closure, i) => (
        <Banner key={i} icon={Construction} text={noticeText(closure, t, format)} />
      ))}
      {detour ? (
        <Figures
          figures={[
            { label: t('drive.closures.planned'), ...stillToDrive(request) },
            { label: t('drive.closures.detour'), ...detour },
          ].map(({ label, lengthKm, durationS }) => ({
            label,
            value: `${format.distance(lengthKm * 1000)} · ${format.duration(durationS)}`,
          }))}
        />
      ) : (
        <Text color="inkSoft">{t('drive.closures.noDetour')}</Text>
      )}
    </Screen>
  );
}
