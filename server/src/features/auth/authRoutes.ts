import { authEndpoints } from '@kelok/core';

import { defineRoute } from '../../http/defineRoute';
import { stopAllSharing } from '../events/liveRideService';
import { ADDRESS_LIMIT } from './authLimits';
import { resetPassword, signIn, signUp, verifyEmail } from './authService';
import { resendCode, startChallenge } from './challengeService';
import { changePassword, getSecuritySummary, revokeOtherSessions } from './securityService';
import { deleteSession } from './sessionQueries';

export const authRoutes = [
  defineRoute(authEndpoints.signUp, 'public', async (context, { body, ipAddress }) => {
    await context.rateLimiter.consume(ADDRESS_LIMIT, ipAddress);
    return signUp(context, body);
  }),
  defineRoute(authEndpoints.verifyEmail, 'public', async (context, { body, ipAddress }) => {
    await context.rateLimiter.consume(ADDRESS_LIMIT, ipAddress);
    return verifyEmail(context, body);
  }),
  defineRoute(authEndpoints.resendCode, 'public', async (context, { body, ipAddress }) => {
    await context.rateLimiter.consume(ADDRESS_LIMIT, ipAddress);
    await resendCode(context, body.challengeId);
  }),
  defineRoute(authEndpoints.signIn, 'public', async (context, { body, ipAddress }) => {
    await context.rateLimiter.consume(ADDRESS_LIMIT, ipAddress);
    return signIn(context, body, ipAddress);
  }),
  defineRoute(authEndpoints.signOut, 'signedIn', async (context, { viewer }) => {
    const { db, realtime } = context;
    await stopAllSharing(context, viewer.id);
    await deleteSession(db, viewer.sessionId);
    realtime.disconnectSession(db, viewer.id, viewer.sessionId);
  }),
  defineRoute(
    authEndpoints.requestPasswordReset,
    'public',
    async (context, { body, ipAddress }) => {
      await context.rateLimiter.consume(ADDRESS_LIMIT, ipAddress);
      return startChallenge(context, {
        purpose: 'password_reset',
        email: body.email,
        signUp: null,
      });
    },
  ),
  defineRoute(
    authEndpoints.confirmPasswordReset,
    'public',
    async (context, { body, ipAddress }) => {
      await context.rateLimiter.consume(ADDRESS_LIMIT, ipAddress);
      return resetPassword(context, body);
    },
  ),
  defineRoute(authEndpoints.changePassword, 'signedIn', (context, { viewer, body }) =>
    changePassword(context, viewer, body),
  ),
  defineRoute(authEndpoints.signOutOthers, 'signedIn', (context, { viewer }) =>
    revokeOtherSessions(context, context.db, viewer),
  ),
  defineRoute(authEndpoints.getSecuritySummary, 'signedIn', ({ db }, { viewer }) =>
    getSecuritySummary(db, viewer),
  ),
];
