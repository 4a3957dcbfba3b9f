import {
  AppleNonceReplySchema,
  AppleSignInSchema,
  AuthMethodsReplySchema,
  RefreshRequestSchema,
  SessionReplySchema,
  SignInSchema,
  SignUpSchema,
} from '@expat/core';
import { Hono } from 'hono';
import { checked, describe } from '../http/describe';
import type { Services } from '../services';
import { appleSignIn } from './apple';
import { signIn, signUp } from './password';
import { endSession, refreshSession } from './sessions';

export function authRoutes(services: Services) {
  const apple = appleSignIn(services);
  const reply = SessionReplySchema;
  return new Hono()
    .get(
      '/methods',
      describe({ summary: 'The optional ways to sign in that are set up', reply: AuthMethodsReplySchema }),
      (context) => context.json({ apple: services.settings.APPLE_CLIENT_ID !== undefined }),
    )
    .post(
      '/sign-up',
      describe({ summary: 'Create an account', body: SignUpSchema, reply, errors: ['email_taken'] }),
      checked('json', SignUpSchema),
      async (context) => context.json(await signUp(services, context.req.valid('json'))),
    )
    .post(
      '/sign-in',
      describe({
        summary: 'Sign in with a password',
        body: SignInSchema,
        reply,
        errors: ['invalid_credentials'],
      }),
      checked('json', SignInSchema),
      async (context) => context.json(await signIn(services, context.req.valid('json'))),
    )
    .post(
      '/refresh',
      describe({
        summary: 'Trade a refresh token for new tokens',
        body: RefreshRequestSchema,
        reply,
        errors: ['session_expired', 'account_deleted'],
      }),
      checked('json', RefreshRequestSchema),
      async (context) => context.json(await refreshSession(services, context.req.valid('json').refreshToken)),
    )
    .post(
      '/sign-out',
      describe({ summary: 'End a session', body: RefreshRequestSchema }),
      checked('json', RefreshRequestSchema),
      async (context) => {
        await endSession(services, context.req.valid('json').refreshToken);
        return context.body(null, 204);
      },
    )
    .post(
      '/apple/nonce',
      describe({
        summary: 'Get a nonce for one Apple sign-in',
        reply: AppleNonceReplySchema,
        errors: ['not_found'],
      }),
      async (context) => context.json({ nonce: await apple.newNonce() }),
    )
    .post(
      '/apple',
      describe({
        summary: "Sign in or up with Apple's identity token",
        body: AppleSignInSchema,
        reply,
        errors: ['invalid_credentials', 'not_found', 'unavailable'],
      }),
      checked('json', AppleSignInSchema),
      async (context) => context.json(await apple.signIn(context.req.valid('json').identityToken)),
    );
}
