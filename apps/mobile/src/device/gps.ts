import type { Fix } from '@scenic/core/geo/fix';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking } from 'react-native';
import { fixOf, type Gps, type LocationAccess } from './gpsTypes';

const DRIVE_TASK = 'drive-location';
const RECENT = { maxAge: 30_000, requiredAccuracy: 100 };

let listener: ((fixes: Fix[]) => void) | undefined;

async function stopTracking() {
  listener = undefined;
  if (await Location.hasStartedLocationUpdatesAsync(DRIVE_TASK)) await Location.stopLocationUpdatesAsync(DRIVE_TASK);
}

// The system keeps a task registered after the app is killed, and wakes it with nobody listening.
defineTask<{ locations: Location.LocationObject[] }>(DRIVE_TASK, async ({ data, error }) => {
  if (!listener) await stopTracking();
  else if (!error) listener(data.locations.map(fixOf));
});

async function accessOf({ status, ios, android }: Location.LocationPermissionResponse): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  if (status === Location.PermissionStatus.UNDETERMINED) return 'notAsked';
  if (status === Location.PermissionStatus.DENIED) return 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

export const gps: Gps = {
  access: async () => accessOf(await Location.getForegroundPermissionsAsync()),
  requestAccess: async () => accessOf(await Location.requestForegroundPermissionsAsync()),

  async read() {
    try {
      const recent = await Location.getLastKnownPositionAsync(RECENT);
      return fixOf(recent ?? (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })));
    } catch {
      return null;
    }
  },

  // Started from the foreground, this needs only the "while using the app" permission on both systems.
  async startTracking(onFixes, { title, body }) {
    listener = onFixes;
    await Location.startLocationUpdatesAsync(DRIVE_TASK, {
      accuracy: Location.Accuracy.BestForNavigation,
      activityType: Location.ActivityType.AutomotiveNavigation,
      timeInterval: 1000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body, killServiceOnDestroy: true },
    });
  },

  stopTracking,
  openSettings: () => Linking.openSettings(),
};
