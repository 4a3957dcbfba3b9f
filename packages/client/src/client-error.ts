import type { ErrorCode } from '@expat/core';

export type ClientErrorCode =
  | ErrorCode
  /** No usable reply came within the time limit. */
  | 'unreachable'
  /** The changes break a rule, and nothing was stored. */
  | 'invalid_change'
  | 'other_account'
  /** The device's database failed, or was written by a newer app. */
  | 'storage';

/** A failure whose message is written for the user. */
export class ClientError extends Error {
  constructor(
    readonly code: ClientErrorCode,
    message: string,
    readonly details: { field?: string; mutationId?: string; cause?: unknown } = {},
  ) {
    super(message);
    this.name = 'ClientError';
  }
}
