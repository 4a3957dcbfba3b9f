import { router } from 'expo-router';
import { FloatingButton } from '@/ui/floating-button';

export function addTransaction(): void {
  router.push('/transaction/new');
}

export function AddButton() {
  return <FloatingButton label="Add" onPress={addTransaction} />;
}
