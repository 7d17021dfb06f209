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
import { finishRecording } from '../../drives/record/recording';
import { i18n, localeOf } from '../../i18n/i18n';
import { Rerouter } from '../../offline/drive/Rerouter';
import { useSettings } from '../../settings/settingsStore';
import { rememberPosition } from '../../theme/sunPosition';
import { toast } from '../../ui/toast';
import type { DrivePlan } from '../drivePlan';
import { useDrivePrefs } from '../drivePrefs';
import type { DriveRequest } from '../useStartDrive';
import { type KeptDrive, keptFixes } from './journal';
import { Recorder } from './Recorder';
import { gpsSource, PreviewSource, type Source } from './sources';
import { Speaker } from './Speaker';

export interface SessionState {
  nav: NavState;
  /** What is being followed, which a reroute replaces. */
  directions: Directions;
  trouble: 'noVoice' | 'noTracking' | null;
  reroutesOffline: boolean;
  isOver: boolean;
}

function navSettings(): NavSettings {
  const { units, fuelType } = useSettings.getState();
  const { warnsOfHairpins, warnsOfViewpoints } = useDrivePrefs.getState();
  return { units, refuel: refuelCategoryOf(fuelType), warnsOfHairpins, warnsOfViewpoints };
}

const newDrive = ({ name, routeId }: DrivePlan, nav: NavState): KeptDrive => ({
  id: randomUUID(),
  accountId: useAccount.getState().profile?.id ?? null,
  name,
  routeId,
  timeZone: getTimeZone(),
  snapshot: snapshotOf(nav),
});

/** Runs the engine for one drive: feeds it, and carries out its effects. */
export class DriveSession {
  readonly store: StoreApi<SessionState>;
  readonly plan: DrivePlan;
  readonly preview: PreviewSource | undefined;
  /** Every accepted fix, with those from before a restart. */
  track: Fix[] = [];

  private readonly source: Source;
  private readonly rerouter: Rerouter;
  private readonly speaker = new Speaker(speech);
  /** Undefined in a preview, which is never recorded. */
  readonly recorder: Recorder | undefined;
  private readonly resumes: KeptDrive | undefined;
  private unsubscribes: (() => void)[] = [];

  constructor({ plan, mode, resumes }: DriveRequest) {
    const { directions, name } = plan;
    const nav = resumes
      ? resumeNavigation(directions, navSettings(), resumes.snapshot)
      : startNavigation(directions, navSettings());
    this.plan = plan;
    this.store = createStore<SessionState>(() => ({
      nav,
      directions,
      trouble: null,
      reroutesOffline: false,
      isOver: false,
    }));
    this.rerouter = new Rerouter(directions.polyline);
    void this.rerouter.worksOffline().then((reroutesOffline) => this.store.setState({ reroutesOffline }));
    this.preview = mode === 'preview' ? new PreviewSource() : undefined;
    this.source = this.preview ?? gpsSource(name);
    if (this.preview) return;
    this.recorder = new Recorder(
      resumes ?? newDrive(plan, nav),
      () => snapshotOf(this.store.getState().nav),
      () => toast(i18n.t('common.keepFailed')),
    );
    this.resumes = resumes;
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
    if (this.resumes) void this.recall(this.resumes);
    this.recorder?.begin();
    // Two drives at once would overlap, and the second would be refused.
    if (this.recorder) finishRecording().catch(() => toast(i18n.t('common.keepFailed')));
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
    this.recorder?.close(nav.hasArrived);
    this.store.setState({ isOver: true });
  }

  send(event: NavEvent): void {
    const before = this.store.getState();
    if (before.isOver) return;
    const { state: nav, effects } = navigate(before.nav, event);
    // The engine is only ever given whole directions here.
    this.store.setState({ nav, directions: nav.route.directions as Directions });
    if (nav.route !== before.nav.route) this.adopted();

    for (const effect of effects) this.carryOut(effect, event.type === 'repeat');
    if (nav.hasArrived) this.end();
  }

  /** Says what is no part of guidance, such as news of the convoy. */
  announce(text: string): void {
    if (!useDrivePrefs.getState().isMuted) this.speaker.say(text, false);
  }

  private carryOut(effect: NavEffect, isAskedFor: boolean): void {
    if (effect.type === 'progress') {
      this.record(effect.fix);
    } else if (effect.type === 'speak' && (isAskedFor || !useDrivePrefs.getState().isMuted)) {
      const { language, units } = useSettings.getState();
      this.speaker.say(wordPrompt(effect.sentences, language, units), effect.isUrgent);
    } else if (effect.type === 'wishFailed') {
      toast(i18n.t(`drive.failure.${effect.failure}`));
    } else if (effect.type === 'reroute') {
      const { requestId, request } = effect;
      this.rerouter.reroute({ ...this.plan.options, ...request }).then(
        ({ skippedM, ...directions }) => this.send({ type: 'rerouted', requestId, directions, skippedM }),
        (error: unknown) =>
          this.send({ type: 'rerouteFailed', requestId, failure: rerouteFailureOf(failureOf(error)) }),
      );
    }
  }

  private record(fix: Fix): void {
    this.track.push(fix);
    this.recorder?.add(fix);
    if (!this.preview) rememberPosition(fix);
  }

  /** Without the earlier fixes, the summary's map only begins later. */
  private async recall(drive: KeptDrive): Promise<void> {
    const earlier = await keptFixes(drive).catch(() => []);
    this.track = [...earlier.filter(({ atMs }) => atMs < (this.track.at(0)?.atMs ?? Infinity)), ...this.track];
  }

  /** For each line that is followed. */
  private adopted(): void {
    const { directions, nav } = this.store.getState();
    this.recorder?.follow({ ...this.plan, directions });
    if (nav.settings.refuel !== 'charger') return;
    // Directions carry their own gaps for fuel. Those between chargers are a help that may fail unnoticed.
    api.places
      .along({ polyline: directions.polyline, toM: 0, refuel: 'charger', vehicle: this.plan.options.vehicle })
      .then(({ gaps }) => this.store.getState().directions === directions && this.send({ type: 'refuelGaps', gaps }))
      .catch(() => undefined);
  }
}
