import { useNavigation } from '@react-navigation/native';
import { CONSUMPTION_SYMBOLS, convertConsumption, usualConsumptionUnit } from '@scenic/core/fuel';
import Fuel from 'lucide-react-native/icons/fuel';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n/i18n';
import { useSettings } from '../settings/settingsStore';
import { ListRow } from '../ui/ListRow';

/** What the cost estimate rests on, and the way to change it. */
export function FuelBasis(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const settings = useSettings();
  const unit = usualConsumptionUnit(settings);
  const isElectric = settings.fuelType === 'electric';
  return (
    <ListRow
      opens
      icon={isElectric ? PlugZap : Fuel}
      title={t('route.cost.isEstimate')}
      subtitle={t(isElectric ? 'route.cost.basisKwh' : 'route.cost.basisLitre', {
        consumption: `${format.number(convertConsumption(settings.consumption, unit), 1)}\u00A0${CONSUMPTION_SYMBOLS[unit]}`,
        price: format.money(settings.fuelPricePerUnit, 2),
      })}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
