import { fuelCost } from '@scenic/core/fuel';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n/i18n';
import { useSettings } from '../settings/settingsStore';
import { Figures } from '../ui/Figures';

interface RouteFiguresProps {
  lengthKm: number;
  durationS: number | null;
  ascentM: number | null;
  /** The length is a curator's figure, not a measured line. */
  isRough?: boolean;
}

export function RouteFigures({ lengthKm, durationS, ascentM, isRough }: RouteFiguresProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const settings = useSettings();
  const length = format.distance(lengthKm * 1000);
  const figures = [
    { label: t('common.figure.length'), value: isRough ? `≈\u00A0${length}` : length },
    durationS !== null && { label: t('common.figure.duration'), value: format.duration(durationS) },
    !isRough && {
      label: t('common.figure.ascent'),
      value: ascentM === null ? t('common.unknown') : format.height(ascentM),
    },
    {
      label: t(settings.fuelType === 'electric' ? 'route.cost.electric' : 'route.cost.fuel'),
      value: `≈\u00A0${format.money(fuelCost(lengthKm, settings))}`,
    },
  ];
  return <Figures figures={figures.filter((figure) => figure !== false)} />;
}
