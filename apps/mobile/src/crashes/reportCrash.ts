import { type CrashReport, scrubError } from '@scenic/core/crashes/report';
import { Platform } from 'react-native';
import { version } from '../../package.json';
import { api } from '../api/client';
import { useFlags } from '../flags/flagsStore';

/** A crash in a loop says nothing new after the first few. */
let reportsLeft = 10;

/** Nothing leaves the device unless the operator has named a reporter. */
export function reportCrash(error: unknown): void {
  if (!(error instanceof Error) || !useFlags.getState().crashReports || reportsLeft-- <= 0) return;
  api.crashes({ ...scrubError(error), platform: Platform.OS as CrashReport['platform'], version }).catch(() => {});
}
