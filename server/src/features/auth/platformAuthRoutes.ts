import { promisify } from 'node:util';

import { appleCallbackFormSchema, platformAuthEndpoints } from '@kelok/core';
import express from 'express';

import { defineRoute } from '../../http/defineRoute';
import { parseInput } from '../../http/parseInput';
import { buildAppReturnUrl, createAppleChallenge } from './appleChallenges';
import { getAppleTokenClient } from './appleTokens';
import { ADDRESS_LIMIT } from './authLimits';
import { signInWithPlatform } from './platformAuthService';

const readFormBody = promisify(express.urlencoded({ limit: '16kb' }));

export const platformAuthRoutes = [
  defineRoute(
    platformAuthEndpoints.createAppleChallenge,
    'public',
    async (context, { ipAddress }) => {
      await context.rateLimiter.consume(ADDRESS_LIMIT, ipAddress);
      // Refuses now if the provider is off, and not after the rider has been through Apple's screens.
      getAppleTokenClient(context);
      return createAppleChallenge(context);
    },
  ),
  defineRoute(
    platformAuthEndpoints.receiveAppleCallback,
    'public',
    async ({ config }, { request, response }) => {
      await readFormBody(request, response);
      const form = parseInput(appleCallbackFormSchema, request.body);
      response.redirect(303, buildAppReturnUrl(config, form));
    },
  ),
  defineRoute(platformAuthEndpoints.signIn, 'public', async (context, { body, ipAddress }) => {
    await context.rateLimiter.consume(ADDRESS_LIMIT, ipAddress);
    return signInWithPlatform(context, body);
  }),
];
