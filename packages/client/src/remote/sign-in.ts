import { AppleNonceReplySchema, SessionReplySchema, type SessionReply } from '@expat/core';
import type { SignInMethod } from '../client-api';
import { ClientError } from '../client-error';
import type { Device } from '../ports';
import { request } from './request';

async function bodyFor(device: Device, serverUrl: string, method: SignInMethod): Promise<object> {
  if (method.type !== 'apple') return { email: method.email, password: method.password };
  const { nonce } = await request(device, serverUrl, {
    method: 'POST',
    path: '/api/auth/apple/nonce',
    reply: AppleNonceReplySchema,
  });
  return { identityToken: await method.requestIdentityToken(nonce) };
}

export async function authenticate(
  device: Device,
  serverUrl: string,
  method: SignInMethod,
): Promise<SessionReply> {
  try {
    const body = await bodyFor(device, serverUrl, method);
    return await request(device, serverUrl, {
      method: 'POST',
      path: `/api/auth/${method.type}`,
      body,
      reply: SessionReplySchema,
    });
  } catch (error) {
    const isUnreachable = error instanceof ClientError && error.code === 'unreachable';
    throw isUnreachable ? new ClientError('unreachable', "Can't sign in, retry") : error;
  }
}
