import { useNavigation } from '@react-navigation/native';
import { create } from 'zustand';
import type { DriveMode, DrivePlan } from './drivePlan';

export const useRequestedDrive = create<{ plan?: DrivePlan; mode?: DriveMode }>(() => ({}));

/** Opens the Navigation screen. The plan travels beside the navigator, which would write it into the address. */
export function useStartDrive(): (plan: DrivePlan, mode: DriveMode) => void {
  const navigation = useNavigation();
  return (plan, mode) => {
    useRequestedDrive.setState({ plan, mode });
    navigation.navigate('Navigation');
  };
}
