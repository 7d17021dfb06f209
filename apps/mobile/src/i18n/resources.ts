import account from '../account/strings';
import comments from '../comments/strings';
import compete from '../compete/strings';
import drives from '../drives/strings';
import portfolio from '../portfolio/strings';
import device from '../device/strings';
import discover from '../discover/strings';
import feed from '../feed/strings';
import outbox from '../outbox/strings';
import library from '../library/strings';
import moderation from '../moderation/strings';
import notifications from '../notifications/strings';
import offline from '../offline/strings';
import opinions from '../opinions/strings';
import pitstops from '../pitstops/strings';
import places from '../places/strings';
import drive from '../drive/strings';
import map from '../map/strings';
import planner from '../planner/strings';
import route from '../route/strings';
import settings from '../settings/strings';
import suggestions from '../suggestions/strings';
import chat from '../chat/strings';
import clubs from '../clubs/strings';
import convoy from '../convoy/strings';
import groupDrives from '../groupDrives/strings';
import common from './strings';

/** Each feature keeps its strings in its own `strings` folder. Its name here is the first part of its keys. */
export const FEATURE_STRINGS = {
  account,
  comments,
  common,
  compete,
  drives,
  portfolio,
  chat,
  clubs,
  convoy,
  groupDrives,
  device,
  discover,
  feed,
  outbox,
  library,
  moderation,
  notifications,
  offline,
  opinions,
  pitstops,
  places,
  drive,
  map,
  planner,
  route,
  settings,
  suggestions,
};

type Features = typeof FEATURE_STRINGS;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Feature in keyof Features]: Features[Feature]['en'] } };
  }
}
