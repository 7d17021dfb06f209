import { authContract, profileContract } from '../accounts/contract';
import { chatContract } from '../chat/contract';
import { convoyContract } from '../convoy/contract';
import { groupDrivesContract } from '../groupDrives/contract';
import { clubsContract } from '../clubs/contract';
import { commentsContract } from '../comments/contract';
import { challengesContract, huntsContract, leaderboardContract } from '../compete/contract';
import { drivesContract } from '../drives/contract';
import { portfolioContract } from '../portfolio/contract';
import { crashesContract } from '../crashes/contract';
import { feedContract } from '../feed/contract';
import { flagsContract } from '../flags/contract';
import { libraryContract } from '../library/contract';
import { moderationContract } from '../moderation/contract';
import { notificationsContract } from '../notifications/contract';
import { opinionsContract } from '../opinions/contract';
import { suggestionsContract } from '../suggestions/contract';
import { mapsContract } from '../maps/contract';
import { placesContract, venuesContract } from '../places/contract';
import { routesContract } from '../routes/contract';
import { routingContract } from '../routing/contract';
import { healthContract } from './health';

/** The whole JSON API. The server implements it, and every client is made from it. */
export const contract = {
  health: healthContract,
  auth: authContract,
  profile: profileContract,
  library: libraryContract,
  notifications: notificationsContract,
  opinions: opinionsContract,
  clubs: clubsContract,
  chat: chatContract,
  groupDrives: groupDrivesContract,
  convoy: convoyContract,
  comments: commentsContract,
  drives: drivesContract,
  portfolio: portfolioContract,
  challenges: challengesContract,
  hunts: huntsContract,
  leaderboard: leaderboardContract,
  feed: feedContract,
  moderation: moderationContract,
  suggestions: suggestionsContract,
  flags: flagsContract,
  crashes: crashesContract,
  maps: mapsContract,
  routing: routingContract,
  routes: routesContract,
  places: placesContract,
  venues: venuesContract,
};

export type Contract = typeof contract;
