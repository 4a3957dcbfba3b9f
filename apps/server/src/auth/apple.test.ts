import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openTestServer, serveOnLoopback } from '../../test/test-server';

const CLIENT_ID = 'com.example.expatmoney';
const appleKey = await generateKeyPair('RS256');
const keySet = JSON.stringify({
  keys: [{ ...(await exportJWK(appleKey.publicKey)), kid: 'one', alg: 'RS256', use: 'sig' }],
});
let server, apple;
let isAppleUp = false;

beforeAll(async () => {
  apple = await serveOnLoopback((_request, response) =>
    response.writeHead(isAppleUp ? 200 : 503).end(keySet),
  );
  server = await openTestServer({ APPLE_CLIENT_ID: CLIENT_ID, APPLE_KEYS_URL: apple.url });
});
afterAll(async () => {
  apple.close();
  await server.close();
});

async function identityToken(claims = {}, key = appleKey.privateKey) {
  const { nonce } = (await server.call('POST', '/api/auth/apple/nonce')).body;
  const exp = server.clock.nowMs / 1000 + 3600;
  return new SignJWT({
    iss: 'https://appleid.apple.com',
    aud: CLIENT_ID,
    sub: '001.abc',
    exp,
    nonce,
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256', kid: 'one' })
    .sign(key);
}

const signIn = async (token) =>
  server.call('POST', '/api/auth/apple', { body: { identityToken: await token } });

test("while Apple's keys can't be fetched, the answer says so", async () => {
  expect((await signIn(identityToken())).status).toBe(503);
  isAppleUp = true;
});

test('one Apple subject is one account, and is never linked by email', async () => {
  const byPassword = await server.newUser();
  const first = await signIn(identityToken({ email: byPassword.login.email }));
  expect(first.status).toBe(200);
  expect(first.body.user.id).not.toBe(byPassword.id);
  expect((await signIn(identityToken())).body.user).toEqual(first.body.user);
});

test.each([
  ['another issuer', { iss: 'https://example.com' }],
  ['another app', { aud: 'com.example.other' }],
  ['an expiry in the past', { exp: 1000 }],
  ['no expiry', { exp: undefined }],
  ['no nonce', { nonce: undefined }],
  ['a nonce that we never issued', { nonce: 'made-up' }],
])('a token with %s is refused', async (_name, claims) => {
  expect((await signIn(identityToken(claims))).body.error.code).toBe('invalid_credentials');
});

test('a token signed with another key is refused', async () => {
  expect((await signIn(identityToken({}, (await generateKeyPair('RS256')).privateKey))).status).toBe(401);
});

test('a nonce works once, and for ten minutes', async () => {
  const [token, slowToken] = [await identityToken(), await identityToken()];
  expect([(await signIn(token)).status, (await signIn(token)).status]).toEqual([200, 401]);
  server.clock.nowMs += 11 * 60_000;
  expect((await signIn(slowToken)).status).toBe(401);
});
