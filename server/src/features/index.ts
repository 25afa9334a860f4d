import type { Route } from '../http/defineRoute';
import type { JobDefinition } from '../jobs/JobQueue';
import type { EventHandler } from '../realtime/defineEventHandler';
import { accountRoutes } from './account/accountRoutes';
import { revokeAppleTokenJob } from './auth/appleTokens';
import { authRoutes } from './auth/authRoutes';
import { challengeJobs } from './auth/challengeJobs';
import { platformAuthRoutes } from './auth/platformAuthRoutes';
import { eventJobs } from './events/eventJobs';
import { eventRoutes, positionEventHandler } from './events/eventRoutes';
import { buildExportJob, purgeExportsJob } from './dataExport/dataExportJobs';
import { dataExportRoutes } from './dataExport/dataExportRoutes';
import { deleteAccountJob } from './deletion/deleteAccount';
import { deletionRoutes } from './deletion/deletionRoutes';
import { purgeAccountsJob } from './deletion/purgeAccountsJob';
import { checkInRoutes } from './checkIn/checkInRoutes';
import { purgeTrackingJob } from './checkIn/purgeTrackingJob';
import { feedRoutes } from './feed/feedRoutes';
import { garageRoutes } from './garage/garageRoutes';
import { chatEventHandlers, chatRoutes } from './chat/chatRoutes';
import { groupRoutes } from './groups/groupRoutes';
import { membershipRoutes } from './groups/membershipRoutes';
import { healthRoutes } from './health/healthRoutes';
import { marketRoutes } from './market/marketRoutes';
import { mapRegionRoutes } from './maps/mapRegionRoutes';
import { purgeMediaJob } from './media/mediaJobs';
import { mediaRoutes } from './media/mediaRoutes';
import { moderationRoutes } from './moderation/moderationRoutes';
import { purgeNotificationsJob } from './notifications/purgeNotificationsJob';
import { pushJobs } from './notifications/pushJobs';
import { profileRoutes } from './profiles/profileRoutes';
import { relationshipRoutes } from './relationships/relationshipRoutes';
import { riderRoutes } from './riders/riderRoutes';
import { notificationRoutes } from './notifications/notificationRoutes';
import { rideRoutes } from './rides/rideRoutes';
import { safetyRoutes } from './safety/safetyRoutes';
import { supportRoutes } from './support/supportRoutes';
import { sendSupportMailJob } from './support/supportService';

export const routes: readonly Route[] = [
  ...accountRoutes,
  ...authRoutes,
  ...dataExportRoutes,
  ...deletionRoutes,
  ...eventRoutes,
  ...checkInRoutes,
  ...feedRoutes,
  ...garageRoutes,
  ...chatRoutes,
  ...groupRoutes,
  ...membershipRoutes,
  ...healthRoutes,
  ...marketRoutes,
  ...mapRegionRoutes,
  ...mediaRoutes,
  ...moderationRoutes,
  ...notificationRoutes,
  ...platformAuthRoutes,
  ...profileRoutes,
  ...relationshipRoutes,
  ...rideRoutes,
  ...riderRoutes,
  ...safetyRoutes,
  ...supportRoutes,
];

export const eventHandlers: readonly EventHandler[] = [...chatEventHandlers, positionEventHandler];

export const jobDefinitions: readonly JobDefinition[] = [
  ...challengeJobs,
  ...eventJobs,
  ...pushJobs,
  buildExportJob,
  purgeExportsJob,
  deleteAccountJob,
  purgeAccountsJob,
  revokeAppleTokenJob,
  sendSupportMailJob,
  purgeMediaJob,
  purgeNotificationsJob,
  purgeTrackingJob,
];
