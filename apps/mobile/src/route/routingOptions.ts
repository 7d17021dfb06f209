import type { Settings } from '@scenic/core/profile/settings';
import type { RoutingOptions } from '@scenic/core/routing/options';

export const routingOptionsOf = ({ vehicleType, drivingStyle, roadPrefs }: Settings): RoutingOptions => ({
  vehicle: vehicleType,
  drivingStyle,
  roadPrefs,
});
