import * as v from 'valibot';
import type { Settings } from '../settings';
import type { PushOutcome, PushSender } from './push-sender';

const TIMEOUT_MS = 10_000;
export const MAX_RECEIPTS_PER_CALL = 1000;

/** A ticket and a receipt have the same shape, but only a ticket has an id. */
const VerdictSchema = v.object({
  status: v.picklist(['ok', 'error']),
  id: v.optional(v.string()),
  details: v.optional(v.object({ error: v.optional(v.string()) })),
});
const TicketsSchema = v.object({ data: v.tuple([VerdictSchema]) });
const ReceiptsSchema = v.object({ data: v.record(v.string(), VerdictSchema) });

function outcomeOf({ status, id, details }: v.InferOutput<typeof VerdictSchema>): PushOutcome {
  if (status === 'ok') return { status: 'sent', ticketId: id };
  if (details?.error === 'DeviceNotRegistered') return { status: 'invalid-token' };
  return {
    status: details?.error === 'MessageRateExceeded' ? 'retry' : 'failed',
    reason: details?.error ?? 'unknown',
  };
}

export interface ExpoPush extends PushSender {
  /** Tickets that have no receipt yet are left out. */
  receipts(ticketIds: readonly string[]): Promise<Map<string, PushOutcome>>;
}

/** Expo's push service. Its own SDK needs Node 22. */
export function expoPush({ EXPO_PUSH_URL, EXPO_ACCESS_TOKEN }: Settings): ExpoPush {
  function post(action: string, body: unknown): Promise<Response> {
    return fetch(`${EXPO_PUSH_URL.replace(/\/$/, '')}/${action}`, {
      method: 'POST',
      signal: AbortSignal.timeout(TIMEOUT_MS),
      headers: {
        'Content-Type': 'application/json',
        ...(EXPO_ACCESS_TOKEN && { Authorization: `Bearer ${EXPO_ACCESS_TOKEN}` }),
      },
      body: JSON.stringify(body),
    });
  }

  return {
    async send({ token, ...message }) {
      try {
        const response = await post('send', [
          { to: token, ...message, sound: 'default', priority: 'high', channelId: 'alerts' },
        ]);
        const reply = await response.text();
        if (response.ok) return outcomeOf(v.parse(TicketsSchema, JSON.parse(reply)).data[0]);
        return {
          status: response.status === 429 || response.status >= 500 ? 'retry' : 'failed',
          reason: `HTTP ${response.status}`,
        };
      } catch (error) {
        return { status: 'retry', reason: (error as Error).name };
      }
    },

    async receipts(ids) {
      const { data } = v.parse(ReceiptsSchema, await (await post('getReceipts', { ids })).json());
      return new Map(Object.entries(data).map(([id, receipt]) => [id, outcomeOf(receipt)]));
    },
  };
}
