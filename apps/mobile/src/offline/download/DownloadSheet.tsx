import { MAX_DOWNLOAD_KM } from '@scenic/core/offline/plan';
import { useQuery } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/i18n';
import { useSettings } from '../../settings/settingsStore';
import { makeStyles } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';
import { Banner } from '../../ui/Banner';
import { Button, ButtonRow } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { FailureNotice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { digest } from '../digest';
import type { DownloadedRoute } from './downloads';
import { fetchPlan } from './parts';
import { removeDownloads } from './removal';
import { resumeDownload, startDownload } from './transfer';
import { useLineStatus, useSizeText } from './useLineStatus';

interface DownloadSheetProps {
  route: DownloadedRoute;
  onClose: () => void;
  children?: ReactNode;
}

export function DownloadSheet({ route, onClose, children }: DownloadSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const sizeText = useSizeText();
  const language = useSettings((settings) => settings.language);
  const { polyline, lengthKm } = route.directions;
  const lineKey = useMemo(() => digest(polyline), [polyline]);
  const { whole, partial, share, setback, text } = useLineStatus(lineKey);
  const [isAskingToDelete, setAskingToDelete] = useState(false);
  const isTooLong = lengthKm > MAX_DOWNLOAD_KM;
  const plan = useQuery({
    queryKey: ['downloadPlan', lineKey, language],
    queryFn: ({ signal }) => fetchPlan(polyline, signal),
    enabled: !partial && !isTooLong,
  });
  const start = {
    busy: plan.isLoading,
    disabled: !plan.data,
    onPress: () => void (plan.data && startDownload(route, plan.data)),
  };

  function buttons() {
    if (partial) {
      const cancel = () => void removeDownloads(({ id }) => id === partial.id);
      const resume = () => void resumeDownload(partial);
      return (
        <>
          <Button fill label={t('offline.cancel')} onPress={cancel} />
          {share === undefined && <Button fill kind="primary" label={t('offline.resume')} onPress={resume} />}
        </>
      );
    }
    if (whole) {
      return (
        <>
          <Button fill icon={Trash2} label={t('offline.delete.action')} onPress={() => setAskingToDelete(true)} />
          <Button fill icon={RefreshCw} label={t('offline.refresh')} {...start} />
        </>
      );
    }
    const label = plan.data ? t('offline.start', { size: sizeText(plan.data.bytes) }) : t('offline.title');
    return <Button fill kind="primary" icon={CloudDownload} label={label} {...start} />;
  }

  return (
    <Sheet title={route.name} onClose={onClose} footer={<ButtonRow>{buttons()}</ButtonRow>}>
      <View style={styles.body}>
        <Text>{t('offline.about')}</Text>
        {isTooLong && (
          <Banner icon={TriangleAlert} text={t('offline.tooLong', { most: format.distance(MAX_DOWNLOAD_KM * 1000) })} />
        )}
        {setback && (
          <Banner
            icon={TriangleAlert}
            title={t(`offline.setback.${setback}.title`)}
            text={t(`offline.setback.${setback}.text`)}
          />
        )}
        {share !== undefined && (
          <View role="progressbar" aria-label={text} aria-valuenow={Math.round(share * 100)} style={styles.progress}>
            <View style={styles.track}>
              <View style={[styles.done, { width: `${share * 100}%` }]} />
            </View>
            <Text variant="small" color="inkSoft">
              {text}
            </Text>
          </View>
        )}
        {whole && (
          <Banner
            icon={CircleCheck}
            color="scenic"
            title={t('offline.available')}
            text={`${sizeText(whole.bytes)} · ${format.date(whole.startedAtMs)}`}
          />
        )}
        {plan.error && !whole && !partial && <FailureNotice error={plan.error} onRetry={plan.refetch} />}
        {children}
      </View>
      {isAskingToDelete && (
        <ConfirmDialog
          title={t('offline.delete.title')}
          text={t('offline.delete.text')}
          action={t('offline.delete.action')}
          onCancel={() => setAskingToDelete(false)}
          onConfirm={() => {
            onClose();
            void removeDownloads((download) => download.lineKey === lineKey);
          }}
        />
      )}
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  body: { gap: space.lg },
  progress: { gap: space.sm },
  track: { height: space.sm, borderRadius: radius.plate, backgroundColor: colors.wash, overflow: 'hidden' },
  done: { height: '100%', backgroundColor: colors.scenic },
}));
