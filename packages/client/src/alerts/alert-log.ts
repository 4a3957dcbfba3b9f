import { MAX_KNOWN_ALERT_KEYS, type AlertMessage } from '@expat/core';
import type { ShownAlert } from '../client-api';
import { insertRows, LIST } from '../store/sql';
import type { Reader, Writer } from '../store/store';

/** Far longer than any key can come up again. */
const KEPT_MS = 120 * 86_400_000;
const RECENT_COUNT = 50;

/** Once a key is logged as anything but scheduled, this device never shows it again. */
export interface LoggedAlert {
  status: 'scheduled' | 'shown' | 'silent';
  atMs: number;
  message: AlertMessage;
}

type LogRow = [status: LoggedAlert['status'], atMs: number, message: string, isRead: number];

/** By key, newest first. */
export async function readLog(reader: Reader): Promise<Map<string, LoggedAlert>> {
  const rows = await reader.all<LogRow>('select status, atMs, message from alerts order by atMs desc');
  const alerts = rows.map(([status, atMs, json]) => ({
    status,
    atMs,
    message: JSON.parse(json) as AlertMessage,
  }));
  return new Map(alerts.map((alert) => [alert.message.data.key, alert]));
}

export async function readKnownKeys(reader: Reader): Promise<string[]> {
  return (
    await reader.all<[string]>(`select key from alerts order by atMs desc, key limit ${MAX_KNOWN_ALERT_KEYS}`)
  ).flat();
}

export async function writeLog(
  writer: Writer,
  alerts: readonly LoggedAlert[],
  forgottenKeys: readonly string[],
  nowMs: number,
): Promise<void> {
  if (alerts.length + forgottenKeys.length === 0) return;
  await writer.run(`delete from alerts where atMs < ? or key in ${LIST}`, [
    nowMs - KEPT_MS,
    JSON.stringify(forgottenKeys),
  ]);
  const rows = alerts.map(({ status, atMs, message }) => [
    message.data.key,
    status,
    atMs,
    JSON.stringify(message),
  ]);
  await insertRows(writer, 'replace into alerts (key, status, atMs, message)', rows);
  if (alerts.some(({ status }) => status === 'shown')) writer.topics.add('alerts');
}

export async function readRecentAlerts(reader: Reader): Promise<ShownAlert[]> {
  const rows = await reader.all<LogRow>(
    `select status, atMs, message, isRead from alerts where status = 'shown' order by atMs desc limit ${RECENT_COUNT}`,
  );
  return rows.map(([, atMs, json, isRead]) => ({
    ...(JSON.parse(json) as AlertMessage),
    atMs,
    isRead: isRead === 1,
  }));
}

export async function markAllRead(writer: Writer): Promise<void> {
  await writer.run("update alerts set isRead = 1 where status = 'shown' and not isRead");
  writer.topics.add('alerts');
}
