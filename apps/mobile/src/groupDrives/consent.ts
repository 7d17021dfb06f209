import { changeProfile, syncProfile } from '../account/profileSync';
import { api } from '../api/client';

/** Consent for a drive also turns on the setting that it needs, which the switch says beforehand. */
export async function setConsent(id: string, sharesLocation: boolean): Promise<void> {
  await api.groupDrives.rsvp({ id, answer: 'yes', sharesLocation });
  if (!sharesLocation) return;
  changeProfile({ shareLiveLocation: true });
  await syncProfile();
}
