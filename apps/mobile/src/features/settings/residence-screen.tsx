import { fail, formatMoney, ok, planRelocation } from '@expat/core';
import { useLedger } from '@/data/ledger-context';
import { useEditor } from '@/data/use-editor';
import { useRateBook } from '@/data/use-rate-book';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form-screen';
import { Group } from '@/ui/group';
import { Notice } from '@/ui/notice';
import { Row } from '@/ui/row';
import { ResidenceFields } from './residence-fields';

export function ResidenceScreen() {
  const { profile, today } = useLedger();
  const editor = useEditor(() => ({
    countryCode: profile.countryCode,
    localCurrency: profile.localCurrency,
  }));
  const { draft } = editor;
  const book = useRateBook();
  const plan = book && planRelocation(draft, { profile, book, today });
  const save = () =>
    plan && editor.save(() => (plan.ok ? ok(plan.value.changes) : fail({ localCurrency: plan.error })));

  return (
    <FormScreen
      title="Country and currency"
      failure={editor.failure}
      footer={<Button label="Save" busy={editor.busy} disabled={!plan} onPress={save} />}
    >
      <ResidenceFields {...draft} error={editor.errors.localCurrency} onChange={editor.update} />
      {draft.localCurrency !== profile.localCurrency && (
        <Notice
          message={`Past transactions will be shown in ${draft.localCurrency}, each at the rate of its own day. What you entered and its dollar value stay the same, and you can change back.`}
        />
      )}
      {plan?.ok && plan.value.conversions.length > 0 && (
        <Group
          title="From this month on"
          footer="Converted at today's rate. Earlier months keep the amounts they had."
        >
          {plan.value.conversions.map(({ label, before, after }, index) => (
            <Row key={index} title={label} value={`${formatMoney(before)} → ${formatMoney(after)}`} />
          ))}
        </Group>
      )}
      {editor.dialog}
    </FormScreen>
  );
}
