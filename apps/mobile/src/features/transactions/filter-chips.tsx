import { StyleSheet, View } from 'react-native';
import { useCategory, useLedger } from '@/data/ledger-context';
import { CategoryTile } from '@/ui/category-tile';
import { Chip } from '@/ui/chip';
import { Picker } from '@/ui/picker';
import { space } from '@/ui/theme';
import { TYPE_CHOICES, TYPE_LABELS } from './type-labels';
import type { ListFilter } from './use-list-filter';

export function FilterChips({
  filter,
  onChange,
}: {
  filter: ListFilter;
  onChange: (edits: Partial<ListFilter>) => void;
}) {
  const { categories } = useLedger();
  const category = useCategory(filter.categoryId);
  const typeText = filter.type ? TYPE_LABELS[filter.type] : 'All types';
  const categoryText = category?.name ?? 'All categories';
  const categoryOptions = () => [
    { value: undefined, label: 'All categories' },
    ...categories.map((each) => ({
      value: each.id,
      label: each.name,
      detail: each.archived ? 'Archived' : undefined,
      leading: <CategoryTile look={each} size={30} />,
    })),
  ];
  return (
    <View style={styles.chips}>
      <Picker<ListFilter['type']>
        title="Type"
        options={() => [{ value: undefined, label: 'All types' }, ...TYPE_CHOICES]}
        value={filter.type}
        onChange={(type) => onChange({ type })}
      >
        {(open) => (
          <Chip text={typeText} label={`Type: ${typeText}`} selected={!!filter.type} opens onPress={open} />
        )}
      </Picker>
      <Picker
        title="Category"
        options={categoryOptions}
        value={filter.categoryId}
        onChange={(categoryId) => onChange({ categoryId })}
      >
        {(open) => (
          <Chip
            text={categoryText}
            label={`Category: ${categoryText}`}
            selected={!!category}
            opens
            onPress={open}
          />
        )}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm } });
