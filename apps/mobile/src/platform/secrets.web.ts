import type { SecretStore } from '@expat/client';
import { del, get, set } from 'idb-keyval';

const KEY = 'session';

interface Sealed {
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  bytes: ArrayBuffer;
}

/** A browser has no keychain. The nearest thing is encryption under a key that scripts can use but not export. */
export const secrets: SecretStore = {
  async read() {
    const sealed = await get<Sealed>(KEY);
    if (!sealed) return null;
    return new TextDecoder().decode(
      await crypto.subtle.decrypt({ name: 'AES-GCM', iv: sealed.iv }, sealed.key, sealed.bytes),
    );
  },
  async write(secret) {
    const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
      'encrypt',
      'decrypt',
    ]);
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const bytes = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, new TextEncoder().encode(secret));
    await set(KEY, { key, iv, bytes } satisfies Sealed);
  },
  clear: () => del(KEY),
};
