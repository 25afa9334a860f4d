import { promisify } from 'node:util';

import { appleCallbackFormSchema, platformAuthEndpoints } from '@kelok/core';
import express from 'express';

import { defineRoute } from '../../http/defineRoute';
import { parseInput } from '../../http/parseInput';
import { buildAppReturnUrl, createAppleChallenge } from './appleChallenges';
import { getAppleTokenClient } from './appleTokens';
import { defineAuthRoute } from './defineAuthRoute';
import { signInWithPlatform } from './platformAuthService';

const readFormBody = promisify(express.urlencoded({ limit: '16kb' }));

export const platformAuthRoutes = [
  defineAuthRoute(platformAuthEndpoints.createAppleChallenge, (context) => {
    // Refuses now if the provider is off, and not after the rider has been through Apple's screens.
    getAppleTokenClient(context);
    return createAppleChallenge(context);
  }),
  defineRoute(
    platformAuthEndpoints.receiveAppleCallback,
    'public',
    async ({ config }, { request, response }) => {
      await readFormBody(request, response);
      const form = parseInput(appleCallbackFormSchema, request.body);
      response.redirect(303, buildAppReturnUrl(config, form));
    },
  ),
  defineAuthRoute(platformAuthEndpoints.signIn, (context, { body }) =>
    signInWithPlatform(context, body),
  ),
];
