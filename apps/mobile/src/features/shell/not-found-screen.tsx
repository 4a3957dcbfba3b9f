import { Button } from '@/ui/button';
import { EmptyState, WholeScreen } from '@/ui/empty-state';
import { leaveScreen } from '@/ui/form-screen';

export function NotFoundScreen({ title = "There's no such page" }: { title?: string }) {
  return (
    <WholeScreen>
      <EmptyState icon="search" title={title}>
        <Button label="Go back" onPress={leaveScreen} />
      </EmptyState>
    </WholeScreen>
  );
}
