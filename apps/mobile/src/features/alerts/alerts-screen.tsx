import { formatRelativeDay, todayIn } from '@expat/core';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useClient, useDevice } from '@/data/client-context';
import { useLedger } from '@/data/ledger-context';
import { useQuery } from '@/data/use-query';
import { alertHref } from '@/platform/alert-link';
import { IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { FormScreen } from '@/ui/form-screen';
import { Group, ICON_INSET } from '@/ui/group';
import { Row } from '@/ui/row';
import { PermissionNotice } from './permission-notice';

function useRecentAlerts() {
  const alerts = useQuery(['recent-alerts'], (queries) => queries.recentAlerts(), ['alerts']);
  return { alerts, unreadCount: alerts?.filter(({ isRead }) => !isRead).length ?? 0 };
}

export function AlertsButton() {
  const { unreadCount } = useRecentAlerts();
  return (
    <IconButton
      label={unreadCount > 0 ? `Alerts, ${unreadCount} new` : 'Alerts'}
      icon="bell"
      badge={unreadCount}
      onPress={() => router.push('/alerts')}
    />
  );
}

export function AlertsScreen() {
  const client = useClient();
  const device = useDevice();
  const { today } = useLedger();
  const { alerts, unreadCount } = useRecentAlerts();
  useEffect(() => {
    if (unreadCount > 0) client.markAlertsRead().catch(console.warn);
  }, [client, unreadCount]);

  return (
    <FormScreen title="Alerts">
      <PermissionNotice />
      {alerts?.length === 0 && (
        <EmptyState
          icon="bell"
          title="No alerts yet"
          message="Warnings about budgets and reminders of bills collect here."
        />
      )}
      <Group inset={ICON_INSET}>
        {alerts?.map(({ title, body, data, atMs }) => (
          <Row
            key={data.key}
            icon={data.budgetId ? 'gauge' : 'calendar'}
            title={title}
            subtitle={`${formatRelativeDay(todayIn(device.timeZone(), atMs), today)} · ${body}`}
            opens
            onPress={() => router.push(alertHref(data))}
          />
        ))}
      </Group>
    </FormScreen>
  );
}
