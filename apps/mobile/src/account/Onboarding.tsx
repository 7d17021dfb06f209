import { COUNTRY_CODES } from '@scenic/core/geo/countries';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCountry } from 'react-native-localize';
import { DrivingStyleField, LanguageField, RoadPrefsField, UnitsField, VehicleField } from '../settings/fields';
import { FuelFields } from '../settings/FuelFields';
import { makeStyles } from '../theme/theme';
import { space } from '../theme/tokens';
import { Button, ButtonRow } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { useAccount } from './accountStore';
import { HomeFields, NameField, useNameForm } from './IdentityFields';
import { changeProfile, syncProfile } from './profileSync';

const STEPS = ['you', 'vehicle', 'roads'] as const;

function prefillCountry(): void {
  const country = getCountry();
  if (!useAccount.getState().profile?.country && COUNTRY_CODES.includes(country)) changeProfile({ country });
}

function finish(): void {
  changeProfile({ onboarded: true });
  void syncProfile();
}

export function Onboarding(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [at, setAt] = useState(0);
  const { control, handleSubmit } = useNameForm('');
  useEffect(prefillCountry, []);

  const step = STEPS[at];
  const isLast = at === STEPS.length - 1;
  const footer = (
    <ButtonRow>
      {at > 0 && <Button label={t('common.back')} onPress={() => setAt(at - 1)} />}
      <Button
        fill
        kind="primary"
        label={t(isLast ? 'common.done' : 'account.onboarding.next')}
        onPress={isLast ? finish : handleSubmit(() => setAt(at + 1))}
      />
    </ButtonRow>
  );
  return (
    <Screen isTab title={t(`account.onboarding.${step}.title`)} footer={footer}>
      <View style={styles.fields}>
        <View
          role="img"
          aria-label={t('account.onboarding.step', { at: at + 1, of: STEPS.length })}
          style={styles.progress}
        >
          {STEPS.map((name, i) => (
            <View key={name} style={[styles.stage, i <= at && styles.reached]} />
          ))}
        </View>
        <Text color="inkSoft">{t(`account.onboarding.${step}.text`)}</Text>
        {step === 'you' && (
          <>
            <NameField control={control} />
            <HomeFields />
            <LanguageField />
            <UnitsField />
          </>
        )}
        {step === 'vehicle' && (
          <>
            <VehicleField />
            <FuelFields />
          </>
        )}
        {step === 'roads' && (
          <>
            <RoadPrefsField />
            <DrivingStyleField />
          </>
        )}
      </View>
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  fields: { gap: space.lg },
  progress: { flexDirection: 'row', gap: space.xs },
  stage: { flex: 1, height: 3, backgroundColor: colors.rule },
  reached: { backgroundColor: colors.accent },
}));
