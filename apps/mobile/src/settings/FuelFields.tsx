import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  CONSUMPTION_SYMBOLS,
  type ConsumptionUnit,
  convertConsumption,
  fuelCost,
  usualConsumptionUnit,
} from '@scenic/core/fuel';
import { FUEL_TYPES } from '@scenic/core/profile/settings';
import { KM_PER_MILE } from '@scenic/core/units';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { useFormat } from '../i18n/i18n';
import { space } from '../theme/tokens';
import { Segmented } from '../ui/Segmented';
import { Select } from '../ui/Select';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { currencyChoices } from './deviceSettings';
import { fuelFormSchema, withFuelType } from './fuelForm';
import { updateSettings, useSettings } from './settingsStore';

const EXAMPLES: Record<ConsumptionUnit, number> = { litresPer100Km: 7.5, mpg: 40, kwhPer100Km: 17.5 };

/** Fuel type, consumption, price and currency, with what they come to. */
export function FuelFields(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const settings = useSettings();
  const unit = usualConsumptionUnit(settings);
  const exampleKm = settings.units === 'mi' ? 100 * KM_PER_MILE : 100;
  return (
    <>
      <Segmented
        label={t('settings.fuel.label')}
        options={FUEL_TYPES.map((value) => ({ value, label: t(`settings.fuel.${value}`) }))}
        value={settings.fuelType}
        onChange={(fuelType) => updateSettings(withFuelType(settings, fuelType))}
      />
      <FuelFigures key={`${unit} ${settings.language}`} unit={unit} />
      <Select
        label={t('settings.currency')}
        options={currencyChoices(settings.currency).map((value) => ({ value, label: value }))}
        value={settings.currency}
        onChange={(currency) => updateSettings({ currency })}
      />
      <Text variant="small" color="inkSoft">
        {t('settings.fuel.example', {
          distance: format.distance(exampleKm * 1000),
          cost: format.money(fuelCost(exampleKm, settings), 2),
        })}
      </Text>
    </>
  );
}

function FuelFigures({ unit }: { unit: ConsumptionUnit }) {
  const { t } = useTranslation();
  const format = useFormat();
  const currency = useSettings((settings) => settings.currency);
  const [before] = useState(useSettings.getState);
  const schema = fuelFormSchema(unit);
  const { control } = useForm({
    resolver: valibotResolver(schema),
    mode: 'onTouched',
    defaultValues: {
      consumption: format.editable(convertConsumption(before.consumption, unit), unit === 'mpg' ? 1 : 2),
      fuelPricePerUnit: format.editable(before.fuelPricePerUnit, 3),
    },
  });

  /** On the way to a refused `750` lies an accepted `75`, which must not be what stays. */
  const applyAsTyped = (name: keyof typeof schema.entries) => (text: string) => {
    const typed = v.safeParse(schema.entries[name], text);
    updateSettings({ [name]: typed.success ? typed.output : before[name] });
  };

  const isElectric = unit === 'kwhPer100Km';
  return (
    <View style={styles.pair}>
      <View style={styles.field}>
        <TextField
          control={control}
          name="consumption"
          label={t('settings.consumption.label')}
          unit={CONSUMPTION_SYMBOLS[unit]}
          errorText={t('settings.consumption.error', {
            example: format.number(EXAMPLES[unit], 1),
          })}
          inputMode="decimal"
          selectTextOnFocus
          onChangeText={applyAsTyped('consumption')}
        />
      </View>
      <View style={styles.field}>
        <TextField
          control={control}
          name="fuelPricePerUnit"
          label={t(isElectric ? 'settings.price.perKwh' : 'settings.price.perLitre')}
          unit={currency}
          errorText={t('settings.price.error', { example: format.number(isElectric ? 0.35 : 1.85, 2) })}
          inputMode="decimal"
          selectTextOnFocus
          onChangeText={applyAsTyped('fuelPricePerUnit')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  field: { flexGrow: 1, flexBasis: 160 },
});
