import type { AlertExchangeReply, AlertMessage, AlertPlan } from '@expat/core';
import type { LoggedAlert } from './alert-log';

/** iOS keeps 64 scheduled notifications. */
const MAX_SCHEDULED = 60;

interface Situation {
  plan: AlertPlan;
  log: ReadonlyMap<string, LoggedAlert>;
  queued: AlertExchangeReply['queued'];
  nowMs: number;
  canSchedule: boolean;
  /** On a new device, whatever is already due is old news. */
  isNewDevice: boolean;
}

export interface Decision {
  show: AlertMessage[];
  /** Everything that should be scheduled, and whether the system has it like that already. */
  schedule: (LoggedAlert & { isNew: boolean })[];
  cancel: string[];
  log: LoggedAlert[];
}

/** What this device has to do so that each key is shown once. */
export function decide({ plan, log, queued, nowMs, canSchedule, isNewDevice }: Situation): Decision {
  const decision: Decision = { show: [], schedule: [], cancel: [], log: [] };
  const waiting = new Map([...log].filter(([, { status }]) => status === 'scheduled'));
  const done = new Set([...log.keys()].filter((key) => !waiting.has(key)));

  function finish(message: AlertMessage, outcome: 'show' | 'shown' | 'silent', atMs = nowMs): void {
    if (done.has(message.data.key)) return;
    done.add(message.data.key);
    decision.log.push({ status: outcome === 'silent' ? 'silent' : 'shown', atMs, message });
    if (outcome === 'show') decision.show.push(message);
  }

  // The system has shown what was scheduled for an earlier time, and a push service what it pushed.
  for (const [key, { message, atMs }] of waiting) {
    if (atMs > nowMs) continue;
    finish(message, 'shown', atMs);
    waiting.delete(key);
  }
  for (const { message, atMs } of queued.filter(({ wasPushed }) => wasPushed)) finish(message, 'shown', atMs);

  for (const { message, isSilent } of plan.due) finish(message, isSilent || isNewDevice ? 'silent' : 'show');
  for (const { message } of queued) {
    // A bill that is no longer in the plan has been paid, skipped or deleted since the server wrote.
    const isMoot =
      message.data.billId && !plan.upcoming.some((alert) => alert.message.data.key === message.data.key);
    finish(message, isMoot ? 'silent' : 'show');
  }

  const upcoming = plan.upcoming.filter(({ message }) => canSchedule && !done.has(message.data.key));
  for (const { message, atMs } of upcoming.slice(0, MAX_SCHEDULED)) {
    const wanted = { status: 'scheduled' as const, atMs, message };
    const isNew = JSON.stringify(waiting.get(message.data.key)) !== JSON.stringify(wanted);
    waiting.delete(message.data.key);
    decision.schedule.push({ ...wanted, isNew });
    if (isNew) decision.log.push(wanted);
  }
  decision.cancel = [...waiting.keys()];
  return decision;
}
