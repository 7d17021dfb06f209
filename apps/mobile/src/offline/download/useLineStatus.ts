import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/i18n';
import { type Download, useDownloads } from './downloads';
import { useRunning } from './running';
import { type Setback, useSetbacks } from './transfer';

interface LineStatus {
  whole: Download | undefined;
  partial: Download | undefined;
  /** Set while it is being fetched. */
  share: number | undefined;
  setback: Setback | undefined;
  /** All of that in one line. Undefined where there is nothing to tell. */
  text: string | undefined;
}

export function useSizeText(): (bytes: number) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (bytes) => t('offline.megabytes', { size: format.number(Math.max(0.1, bytes / 1e6), bytes < 1e7 ? 1 : 0) });
}

export function useLineStatus(lineKey: string): LineStatus {
  const { t } = useTranslation();
  const format = useFormat();
  const sizeText = useSizeText();
  const ofLine = useDownloads(({ all }) => all).filter((download) => download.lineKey === lineKey);
  const whole = ofLine.find(({ isWhole }) => isWhole);
  const partial = ofLine.find(({ isWhole }) => !isWhole);
  const share = useRunning((running) => partial && running[partial.id]?.share);
  const setback = useSetbacks((setbacks) => setbacks[lineKey]);

  function text() {
    if (share !== undefined) return t('offline.fetching', { percent: format.percent(share) });
    if (setback || partial) return t(`offline.setback.${setback ?? 'noSignal'}.title`);
    return whole && `${sizeText(whole.bytes)} · ${format.date(whole.startedAtMs)}`;
  }
  return { whole, partial, share, setback, text: text() };
}
