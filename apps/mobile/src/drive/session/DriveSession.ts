import type { Fix } from '@scenic/core/geo/fix';
import { refuelCategoryOf } from '@scenic/core/places/place';
import type { Directions } from '@scenic/core/routing/directions';
import {
  type NavEffect,
  type NavEvent,
  navigate,
  type NavSettings,
  type NavState,
  rerouteFailureOf,
  resumeNavigation,
  snapshotOf,
  startNavigation,
  wordPrompt,
} from '@scenic/navigation';
import { randomUUID } from 'expo-crypto';
import { getTimeZone } from 'react-native-localize';
import { createStore, type StoreApi } from 'zustand';
import { useAccount } from '../../account/accountStore';
import { api } from '../../api/client';
import { failureOf } from '../../api/failure';
import { speech } from '../../device/speech';
import { i18n, localeOf } from '../../i18n/i18n';
import { useSettings } from '../../settings/settingsStore';
import { rememberPosition } from '../../theme/sunPosition';
import { toast } from '../../ui/toast';
import type { DrivePlan } from '../drivePlan';
import { useDrivePrefs } from '../drivePrefs';
import type { DriveRequest } from '../useStartDrive';
import { closeDrive, closeOtherDrives, keepFixes, keepPlan, type KeptDrive, keptFixes } from './journal';
import { gpsSource, PreviewSource, type Source } from './sources';
import { Speaker } from './Speaker';

export interface SessionState {
  nav: NavState;
  /** What is being followed, which a reroute replaces. */
  directions: Directions;
  trouble: 'noVoice' | 'noTracking' | null;
  isOver: boolean;
}

function navSettings(): NavSettings {
  const { units, fuelType } = useSettings.getState();
  const { warnsOfHairpins, warnsOfViewpoints } = useDrivePrefs.getState();
  return { units, refuel: refuelCategoryOf(fuelType), warnsOfHairpins, warnsOfViewpoints };
}

/** Runs the engine for one drive: feeds it, and carries out its effects. */
export class DriveSession {
  readonly store: StoreApi<SessionState>;
  readonly plan: DrivePlan;
  readonly preview: PreviewSource | undefined;
  /** Every accepted fix, with those from before a restart. */
  track: Fix[] = [];

  private readonly source: Source;
  private readonly speaker = new Speaker(speech);
  /** Undefined in a preview, which is never recorded. */
  private kept: KeptDrive | undefined;
  private hasWarnedOfStorage = false;
  private unsubscribes: (() => void)[] = [];

  constructor({ plan, mode, resumes }: DriveRequest) {
    const { directions, name, routeId } = plan;
    const nav = resumes
      ? resumeNavigation(directions, navSettings(), resumes.snapshot)
      : startNavigation(directions, navSettings());
    this.plan = plan;
    this.store = createStore<SessionState>(() => ({ nav, directions, trouble: null, isOver: false }));
    this.preview = mode === 'preview' ? new PreviewSource() : undefined;
    this.source = this.preview ?? gpsSource(name);
    if (this.preview) return;
    const accountId = useAccount.getState().profile?.id ?? null;
    const snapshot = snapshotOf(nav);
    this.kept = resumes ?? {
      id: randomUUID(),
      accountId,
      name,
      routeId,
      timeZone: getTimeZone(),
      status: 'active',
      snapshot,
    };
  }

  start(): void {
    const reconfigure = () => this.send({ type: 'configure', settings: navSettings() });
    this.unsubscribes = [
      useSettings.subscribe(reconfigure),
      useDrivePrefs.subscribe(reconfigure),
      useDrivePrefs.subscribe(({ isMuted }) => isMuted && this.speaker.hush()),
    ];
    void speech.chooseVoice(localeOf(useSettings.getState().language)).then((hasVoice) => {
      if (!hasVoice) this.store.setState(({ trouble }) => ({ trouble: trouble ?? 'noVoice' }));
    });
    this.write(async (drive) => {
      const earlier = await keptFixes(drive);
      this.track = [...earlier.filter(({ atMs }) => atMs < (this.track.at(0)?.atMs ?? Infinity)), ...this.track];
    });
    this.write(closeOtherDrives);
    this.adopted();
    this.source
      .start({
        state: () => this.store.getState().nav,
        onFixes: (fixes, nowMs) => this.send({ type: 'fixes', fixes, nowMs }),
        onTick: (nowMs) => this.send({ type: 'tick', nowMs }),
      })
      .catch(() => this.store.setState({ trouble: 'noTracking' }));
  }

  /** Lets go of the GPS. Unless the drive was ended, it stays on the phone, to be resumed. */
  stop(): void {
    for (const unsubscribe of this.unsubscribes.splice(0)) unsubscribe();
    void this.source.stop();
  }

  end(): void {
    const { nav, isOver } = this.store.getState();
    if (isOver) return;
    if (!nav.hasArrived) this.speaker.hush();
    this.stop();
    this.write((drive) => closeDrive(drive, nav.hasArrived));
    this.store.setState({ isOver: true });
  }

  send(event: NavEvent): void {
    const before = this.store.getState();
    if (before.isOver) return;
    const { state: nav, effects } = navigate(before.nav, event);
    // The engine is only ever given whole directions here.
    this.store.setState({ nav, directions: nav.route.directions as Directions });
    if (nav.route !== before.nav.route) this.adopted();
    this.record(effects.flatMap((effect) => (effect.type === 'progress' ? effect.fix : [])));
    for (const effect of effects) this.carryOut(effect, event.type === 'repeat');
    if (nav.hasArrived) this.end();
  }

  private carryOut(effect: NavEffect, isAskedFor: boolean): void {
    if (effect.type === 'speak' && (isAskedFor || !useDrivePrefs.getState().isMuted)) {
      const { language, units } = useSettings.getState();
      this.speaker.say(wordPrompt(effect.sentences, language, units), effect.isUrgent);
    } else if (effect.type === 'wishFailed') {
      toast(i18n.t(`drive.failure.${effect.failure}`));
    } else if (effect.type === 'reroute') {
      const { requestId, request } = effect;
      api.routing.reroute({ ...this.plan.options, ...request }).then(
        ({ skippedM, ...directions }) => this.send({ type: 'rerouted', requestId, directions, skippedM }),
        (error: unknown) =>
          this.send({ type: 'rerouteFailed', requestId, failure: rerouteFailureOf(failureOf(error)) }),
      );
    }
  }

  private record(fixes: Fix[]): void {
    if (fixes.length === 0) return;
    for (const fix of fixes) this.track.push(fix);
    if (!this.preview) rememberPosition(fixes[fixes.length - 1]);
    this.write((drive) => keepFixes(drive, fixes));
  }

  /** For each line that is followed. */
  private adopted(): void {
    const { directions, nav } = this.store.getState();
    this.write((drive) => keepPlan(drive, { ...this.plan, directions }));
    if (nav.settings.refuel !== 'charger') return;
    // Directions carry their own gaps for fuel. Those between chargers are a help that may fail unnoticed.
    api.places
      .along({ polyline: directions.polyline, toM: 0, refuel: 'charger', vehicle: this.plan.options.vehicle })
      .then(({ gaps }) => this.store.getState().directions === directions && this.send({ type: 'refuelGaps', gaps }))
      .catch(() => undefined);
  }

  /** A full disk is reported once, and never stops guidance. */
  private write(work: (drive: KeptDrive) => Promise<unknown>): void {
    if (!this.kept) return;
    this.kept = { ...this.kept, snapshot: snapshotOf(this.store.getState().nav) };
    work(this.kept).catch(() => {
      if (!this.hasWarnedOfStorage) toast(i18n.t('common.keepFailed'));
      this.hasWarnedOfStorage = true;
    });
  }
}
