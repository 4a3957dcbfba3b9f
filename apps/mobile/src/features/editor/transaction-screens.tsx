import { useLocalSearchParams } from 'expo-router';
import { useOpenedRecord } from '@/data/use-opened-record';
import { NotFoundScreen } from '../shell/not-found-screen';
import { TransactionEditor } from './transaction-editor';

export function NewTransactionScreen() {
  return <TransactionEditor />;
}

export function EditTransactionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const original = useOpenedRecord(id, (queries) => queries.transaction(id));
  if (original === null) return <NotFoundScreen title="This transaction is gone" />;
  return original ? <TransactionEditor key={id} original={original} /> : null;
}
