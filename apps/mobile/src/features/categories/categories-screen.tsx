import type { CategoryView } from '@expat/client';
import { router } from 'expo-router';
import { useLedger } from '@/data/ledger-context';
import { Button } from '@/ui/button';
import { CategoryTile } from '@/ui/category-tile';
import { FormScreen } from '@/ui/form-screen';
import { Group, TILE_INSET } from '@/ui/group';
import { Row } from '@/ui/row';

const SECTIONS: { title: string; holds: (category: CategoryView) => boolean; footer?: string }[] = [
  { title: 'Expenses', holds: ({ kind, archived }) => kind === 'expense' && !archived },
  { title: 'Income', holds: ({ kind, archived }) => kind === 'income' && !archived },
  {
    title: 'Archived',
    holds: ({ archived }) => archived,
    footer: "These keep their transactions, but aren't offered for new ones.",
  },
];

const SYNC_WORDS = { synced: undefined, pending: 'Pending', refused: 'Not synced' };

export function CategoriesScreen() {
  const { categories } = useLedger();
  return (
    <FormScreen
      title="Categories"
      footer={<Button label="New category" icon="plus" onPress={() => router.push('/category/new')} />}
    >
      {SECTIONS.filter(({ holds }) => categories.some(holds)).map(({ title, holds, footer }) => (
        <Group key={title} title={title} footer={footer} inset={TILE_INSET}>
          {categories.filter(holds).map((category) => (
            <Row
              key={category.id}
              title={category.name}
              value={SYNC_WORDS[category.sync.status]}
              leading={<CategoryTile look={category} />}
              opens
              onPress={() => router.push(`/category/${category.id}`)}
            />
          ))}
        </Group>
      ))}
    </FormScreen>
  );
}
