import * as v from 'valibot';
import { AlertKeySchema, AlertMessageSchema } from '../alerts/alert';

export const MAX_KNOWN_ALERT_KEYS = 500;

/** `POST /api/alerts/exchange`: a device says what it has shown or scheduled, and gets what else is queued for it. */
export const AlertExchangeRequestSchema = v.object({
  knownKeys: v.pipe(v.array(AlertKeySchema), v.maxLength(MAX_KNOWN_ALERT_KEYS)),
  /** Sent only when it is new, so that a token which the server has cleared stays cleared. */
  pushToken: v.optional(
    v.pipe(v.string(), v.regex(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/, 'That is no Expo push token.')),
  ),
});
export type AlertExchangeRequest = v.InferOutput<typeof AlertExchangeRequestSchema>;

export const AlertExchangeReplySchema = v.object({
  /** One that `wasPushed` has reached the device by another way, and must not be shown again. */
  queued: v.array(v.object({ message: AlertMessageSchema, wasPushed: v.boolean(), atMs: v.number() })),
  /** A device asks Expo for a token only if the server has a use for it. */
  wantsPushToken: v.boolean(),
});
export type AlertExchangeReply = v.InferOutput<typeof AlertExchangeReplySchema>;
