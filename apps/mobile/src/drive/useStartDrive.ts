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

/** `timesLost` counts the times that the screen came up with nothing to drive, as it does after a crash. */
export const useDriveRequest = create<{ request?: DriveRequest; timesLost: number }>(() => ({ timesLost: 0 }));

/** Opens the Navigation screen. The plan travels beside the navigator, which would write it into the address. */
export function useStartDrive(): (plan: DrivePlan, mode: DriveMode, resumes?: KeptDrive) => void {
  const navigation = useNavigation();
  return (plan, mode, resumes) => {
    speech.wake();
    useDriveRequest.setState({ request: { plan, mode, resumes } });
    navigation.navigate('Navigation');
  };
}
