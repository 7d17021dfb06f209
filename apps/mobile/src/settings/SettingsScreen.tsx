import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountSettings, IdentitySettings } from '../account/AccountSettings';
import { useProfile } from '../account/accountStore';
import { space } from '../theme/tokens';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { DrivingStyleField, LanguageField, RoadPrefsField, ThemeField, UnitsField, VehicleField } from './fields';
import { FuelFields } from './FuelFields';
import { PrivacySettings } from './PrivacySettings';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  return (
    <Screen title={t('settings.title')}>
      {profile && <IdentitySettings profile={profile} />}
      <Section title={t('settings.sections.display')} gap={space.lg}>
        <LanguageField />
        <UnitsField />
        <ThemeField />
      </Section>
      <Section title={t('settings.sections.vehicle')} gap={space.lg}>
        <VehicleField />
        <FuelFields />
      </Section>
      <Section title={t('settings.sections.roads')} gap={space.lg}>
        <DrivingStyleField />
        <RoadPrefsField />
      </Section>
      <PrivacySettings />
      {profile && <AccountSettings profile={profile} />}
    </Screen>
  );
}
