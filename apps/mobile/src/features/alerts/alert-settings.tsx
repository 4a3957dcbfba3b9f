import { editChanges } from '@expat/core';
import { useClient } from '@/data/client-context';
import { useLedger } from '@/data/ledger-context';
import { useAction } from '@/data/use-action';
import { Group } from '@/ui/group';
import { SwitchRow } from '@/ui/switch-row';

const SWITCHES = [
  { field: 'wantsBudgetAlerts', title: 'Budget alerts' },
  { field: 'wantsBillReminders', title: 'Bill reminders' },
  { field: 'hidesAlertAmounts', title: 'Hide amounts in alerts' },
] as const;

export function AlertSettings() {
  const client = useClient();
  const { profile } = useLedger();
  const { run, failure } = useAction();
  return (
    <Group title="Notifications" error={failure} footer="These apply to all your devices.">
      {SWITCHES.map(({ field, title }) => (
        <SwitchRow
          key={field}
          title={title}
          value={profile[field]}
          onChange={(isOn) => run(() => client.commit(editChanges('profile', profile, { [field]: isOn })))}
        />
      ))}
    </Group>
  );
}
