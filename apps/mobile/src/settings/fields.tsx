// Each field reads and changes the settings itself, so that any screen can show it and a change applies at once.
import { type Language, LANGUAGES, THEME_MODES, UNITS } from '@scenic/core/profile/settings';
import { DRIVING_STYLES, ROAD_TYPES, VEHICLES } from '@scenic/core/routing/options';
import CarFront from 'lucide-react-native/icons/car-front';
import Motorbike from 'lucide-react-native/icons/motorbike';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../ui/Chip';
import { Segmented } from '../ui/Segmented';
import { Select } from '../ui/Select';
import { updateSettings, useSettings } from './settingsStore';

/** Each in its own language, so that a driver can find theirs from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
  es: 'Español',
  it: 'Italiano',
  nl: 'Nederlands',
  pt: 'Português',
};

export const VEHICLE_ICONS = { car: CarFront, motorcycle: Motorbike };

export function LanguageField(): ReactNode {
  const { t } = useTranslation();
  return (
    <Select
      label={t('settings.language')}
      options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      value={useSettings((settings) => settings.language)}
      onChange={(language) => updateSettings({ language })}
    />
  );
}

export function UnitsField(): ReactNode {
  const { t } = useTranslation();
  return (
    <Segmented
      label={t('settings.units.label')}
      options={UNITS.map((value) => ({ value, label: t(`settings.units.${value}`) }))}
      value={useSettings((settings) => settings.units)}
      onChange={(units) => updateSettings({ units })}
    />
  );
}

export function ThemeField(): ReactNode {
  const { t } = useTranslation();
  const mode = useSettings((settings) => settings.themeMode);
  return (
    <Segmented
      label={t('settings.theme.label')}
      hint={mode === 'auto' ? t('settings.theme.autoHint') : undefined}
      options={THEME_MODES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
      value={mode}
      onChange={(themeMode) => updateSettings({ themeMode })}
    />
  );
}

export function VehicleField(): ReactNode {
  const { t } = useTranslation();
  return (
    <Segmented
      label={t('settings.vehicle.label')}
      options={VEHICLES.map((value) => ({ value, label: t(`settings.vehicle.${value}`), icon: VEHICLE_ICONS[value] }))}
      value={useSettings((settings) => settings.vehicleType)}
      onChange={(vehicleType) => updateSettings({ vehicleType })}
    />
  );
}

export function DrivingStyleField(): ReactNode {
  const { t } = useTranslation();
  const style = useSettings((settings) => settings.drivingStyle);
  return (
    <Segmented
      label={t('settings.style.label')}
      hint={t(`settings.style.${style}Hint`)}
      options={DRIVING_STYLES.map((value) => ({ value, label: t(`settings.style.${value}`) }))}
      value={style}
      onChange={(drivingStyle) => updateSettings({ drivingStyle })}
    />
  );
}

export function RoadPrefsField(): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipGroup
      label={t('settings.roadPrefs')}
      options={ROAD_TYPES.map((value) => ({ value, label: t(`common.roadType.${value}`) }))}
      values={useSettings((settings) => settings.roadPrefs)}
      onChange={(roadPrefs) => updateSettings({ roadPrefs })}
    />
  );
}
