import type { TransactionView } from '@expat/client';
import { CATEGORY_KIND_OF, CURRENCIES, isDay, latestDayFor, monthOf } from '@expat/core';
import { useState } from 'react';
import { useLedger } from '@/data/ledger-context';
import { DateField } from '@/ui/date-field';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { Segmented } from '@/ui/segmented';
import { TextField } from '@/ui/text-field';
import { CategoryGrid } from '../categories/category-grid';
import { EditorScreen } from '../shell/editor-screen';
import { RefusalNotice } from '../sync/sync-marker';
import { TYPE_CHOICES, TYPE_LABELS } from '../transactions/type-labels';
import { useDeleteTransaction } from '../transactions/use-delete-transaction';
import { AmountCard } from './amount-card';
import { Keypad } from './keypad';
import { MerchantField } from './merchant-field';
import { useTransactionEditor } from './use-transaction-editor';

export function TransactionEditor({ original }: { original?: TransactionView }) {
  const { today } = useLedger();
  const editor = useTransactionEditor(original);
  const { draft, errors, update, save } = editor;
  const deleteTransaction = useDeleteTransaction(editor.confirm);
  const [showsKeypad, setShowsKeypad] = useState(!original);
  const hideKeypad = () => setShowsKeypad(false);
  const categoryKind = CATEGORY_KIND_OF[draft.type];

  return (
    <EditorScreen
      title={`${original ? 'Edit' : 'New'} ${TYPE_LABELS[draft.type].toLowerCase()}`}
      editor={editor}
      onSave={save}
      onDelete={original && (() => editor.finish(() => deleteTransaction(original)))}
      footer={
        showsKeypad ? (
          <Keypad
            text={draft.amount}
            decimals={CURRENCIES[draft.currency].decimals}
            onChange={(amount) => update({ amount })}
            onSave={save}
          />
        ) : undefined
      }
    >
      <RefusalNotice sync={original?.sync} />
      <Segmented label="Type" choices={TYPE_CHOICES} value={draft.type} onChange={editor.chooseType} />
      <Group>
        <AmountCard
          draft={draft}
          error={errors.amount}
          context={editor.context}
          autoFocus={!original}
          onFocus={() => setShowsKeypad(true)}
          onAmount={(amount) => update({ amount })}
          onCurrency={editor.chooseCurrency}
          onSubmit={save}
        />
        <DateField
          label="Date"
          value={draft.date}
          max={latestDayFor(draft.type, today)}
          error={errors.date}
          onChange={(date) => update({ date })}
        />
      </Group>
      <MerchantField
        type={draft.type}
        value={draft.merchant}
        error={errors.merchant}
        suggestsRecent={!original}
        onFocus={hideKeypad}
        onChange={(merchant) => update({ merchant })}
        onChoose={editor.chooseMerchant}
        onRecognize={editor.suggestCategory}
      />
      {categoryKind ? (
        <CategoryGrid
          kind={categoryKind}
          value={draft.categoryId}
          budgetMonth={categoryKind === 'expense' && isDay(draft.date) ? monthOf(draft.date) : undefined}
          keepId={original?.categoryId}
          error={errors.categoryId}
          onChange={editor.chooseCategory}
        />
      ) : (
        <Group title="Where did it come from?" error={errors.savingsSource}>
          <Row
            title="From income I've logged"
            subtitle="Shown as set aside. It already counts as saved."
            checked={draft.savingsSource === 'income'}
            onPress={() => update({ savingsSource: 'income' })}
          />
          <Row
            title="From elsewhere"
            subtitle="Such as a payroll 401(k). It adds to what you saved."
            checked={draft.savingsSource === 'elsewhere'}
            onPress={() => update({ savingsSource: 'elsewhere' })}
          />
        </Group>
      )}
      <Group>
        <TextField
          label="Note"
          placeholder="Optional"
          value={draft.note}
          error={errors.note}
          onFocus={hideKeypad}
          onChangeText={(note) => update({ note })}
        />
      </Group>
    </EditorScreen>
  );
}
