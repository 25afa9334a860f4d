import { authEndpoints } from '@kelok/core';

import { defineRoute } from '../../http/defineRoute';
import { stopAllSharing } from '../events/liveRideService';
import { resetPassword, signIn, signUp, verifyEmail } from './authService';
import { resendCode, startChallenge } from './challengeService';
import { defineAuthRoute } from './defineAuthRoute';
import { changePassword, getSecuritySummary, revokeOtherSessions } from './securityService';
import { deleteSession } from './sessionQueries';

export const authRoutes = [
  defineAuthRoute(authEndpoints.signUp, (context, { body }) => signUp(context, body)),
  defineAuthRoute(authEndpoints.verifyEmail, (context, { body }) => verifyEmail(context, body)),
  defineAuthRoute(authEndpoints.resendCode, (context, { body }) =>
    resendCode(context, body.challengeId),
  ),
  defineAuthRoute(authEndpoints.signIn, (context, { body, ipAddress }) =>
    signIn(context, body, ipAddress),
  ),
  defineRoute(authEndpoints.signOut, 'signedIn', async (context, { viewer }) => {
    const { db, realtime } = context;
    await stopAllSharing(context, viewer.id);
    await deleteSession(db, viewer.sessionId);
    realtime.disconnectSession(db, viewer.id, viewer.sessionId);
  }),
  defineAuthRoute(authEndpoints.requestPasswordReset, (context, { body }) =>
    startChallenge(context, {
      purpose: 'password_reset',
      email: body.email,
      signUp: null,
    }),
  ),
  defineAuthRoute(authEndpoints.confirmPasswordReset, (context, { body }) =>
    resetPassword(context, body),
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
