import { useNavigation } from '@react-navigation/native';
import { create } from 'zustand';
import { speech } from '../device/speech';
import type { DriveMode, DrivePlan } from './drivePlan';
import type { KeptDrive } from './session/journal';

export interface DriveRequest {
  plan: DrivePlan;
  mode: DriveMode;
  /** The drive that was interrupted, to go on with. */
  resumes?: KeptDrive;
}

export const useDriveRequest = create<{ request?: DriveRequest }>(() => ({}));

/** Opens the Navigation screen. The plan travels beside the navigator, which would write it into the address. */
export function useStartDrive(): (plan: DrivePlan, mode: DriveMode, resumes?: KeptDrive) => void {
  const navigation = useNavigation();
  return (plan, mode, resumes) => {
    speech.wake();
    useDriveRequest.setState({ request: { plan, mode, resumes } });
    navigation.navigate('Navigation');
  };
}
