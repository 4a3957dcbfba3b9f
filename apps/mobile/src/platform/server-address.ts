import { fail, ok, type Result } from '@expat/core';
import { Platform } from 'react-native';

/** The web app always talks to the server that it came from. */
export const canChooseServer = Platform.OS !== 'web';

export function builtInServerUrl(): string | null {
  return canChooseServer ? (process.env.EXPO_PUBLIC_SERVER_URL ?? null) : location.origin;
}

const ADDRESS = /^(?:(https?):\/\/)?((?:[a-z0-9.-]+|\[[0-9a-f:]+\])(?::\d{1,5})?)\/*$/;

export function readServerUrl(typed: string, allowsPlainHttp = __DEV__): Result<string, string> {
  const [, scheme = 'https', host] = ADDRESS.exec(typed.trim().toLowerCase()) ?? [];
  if (!host) return fail("Enter your server's address, such as money.example.com.");
  if (scheme === 'http' && !allowsPlainHttp)
    return fail('Use an https:// address, so that your data is encrypted on its way.');
  return ok(`${scheme}://${host}`);
}
