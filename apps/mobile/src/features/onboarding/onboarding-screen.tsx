import { onboardingChanges, type OnboardingDraft } from '@expat/core';
import { StyleSheet, View } from 'react-native';
import { useClient, useDevice } from '@/data/client-context';
import { useAction } from '@/data/use-action';
import { useDraft } from '@/data/use-draft';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form-screen';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useSignOut } from '../auth/use-sign-out';
import { ResidenceFields } from '../settings/residence-fields';
import { TargetFields } from '../settings/target-fields';

export function OnboardingScreen() {
  const client = useClient();
  const device = useDevice();
  const { signOut, dialog } = useSignOut();
  const { run, busy, failure } = useAction();
  const { draft, errors, update, setErrors } = useDraft<OnboardingDraft>(() => ({
    countryCode: null,
    localCurrency: 'USD',
    monthlyIncome: '',
    savingsGoal: '',
  }));

  function start() {
    const { account } = client.state();
    if (!account) return;
    const context = {
      userId: account.userId,
      today: client.today(),
      timeZone: device.timeZone(),
      nowMs: device.nowMs(),
    };
    const changes = onboardingChanges(draft, context);
    if (changes.ok) run(() => client.commit(changes.value));
    else setErrors(changes.error);
  }

  return (
    <FormScreen failure={failure} footer={<Button label="Start tracking" busy={busy} onPress={start} />}>
      <View style={styles.intro}>
        <Text role="heading" variant="largeTitle">
          Where do you live?
        </Text>
        <Text tone="muted">You can change this whenever you move.</Text>
      </View>
      <ResidenceFields {...draft} error={errors.countryCode} onChange={update} />
      {draft.countryCode && (
        <TargetFields draft={draft} errors={errors} goalCurrency={draft.localCurrency} onChange={update} />
      )}
      <Button label="Use another account" kind="plain" onPress={signOut} />
      {dialog}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ intro: { gap: space.sm, paddingTop: 48, paddingBottom: space.sm } });
