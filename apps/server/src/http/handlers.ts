import { authHandlers, profileHandlers } from '../accounts/http';
import { chatHandlers } from '../chat/http';
import { convoyHandlers } from '../convoy/http';
import { groupDrivesHandlers } from '../groupDrives/http';
import { clubsHandlers } from '../clubs/http';
import { commentsHandlers } from '../comments/http';
import { challengesHandlers, huntsHandlers, leaderboardHandler } from '../compete/http';
import { drivesHandlers } from '../drives/http';
import { portfolioHandlers } from '../portfolio/http';
import { crashesHandler } from '../crashes/http';
import { feedHandlers } from '../feed/http';
import { flagsHandler } from '../flags/http';
import { libraryHandlers } from '../library/http';
import { moderationHandlers } from '../moderation/http';
import { notificationsHandlers } from '../notifications/http';
import { opinionsHandlers } from '../opinions/http';
import { routingHandlers } from '../routing/http';
import { suggestionsHandler } from '../suggestions/http';
import { mapsHandlers } from '../maps/http';
import { placesHandlers, venuesHandlers } from '../places/http';
import { routesHandlers } from '../routes/http';
import { healthHandler } from './health';

/** Every call of the contract, by feature. */
export const handlers = {
  health: healthHandler,
  auth: authHandlers,
  profile: profileHandlers,
  library: libraryHandlers,
  notifications: notificationsHandlers,
  opinions: opinionsHandlers,
  clubs: clubsHandlers,
  chat: chatHandlers,
  groupDrives: groupDrivesHandlers,
  convoy: convoyHandlers,
  comments: commentsHandlers,
  drives: drivesHandlers,
  portfolio: portfolioHandlers,
  challenges: challengesHandlers,
  hunts: huntsHandlers,
  leaderboard: leaderboardHandler,
  feed: feedHandlers,
  moderation: moderationHandlers,
  suggestions: suggestionsHandler,
  flags: flagsHandler,
  crashes: crashesHandler,
  maps: mapsHandlers,
  routing: routingHandlers,
  routes: routesHandlers,
  places: placesHandlers,
  venues: venuesHandlers,
};
