import type { Category } from '@expat/core';
import { useLedger } from '@/data/ledger-context';
import { TileGrid } from '@/ui/tile-grid';

interface Props {
  kind: Category['kind'];
  value: string | null;
  /** Offered even if it is archived, since the record is already filed under it. */
  keepId?: string | null;
  error?: string;
  onChange: (id: string) => void;
}

export function CategoryGrid({ kind, keepId, ...props }: Props) {
  const choices = useLedger()
    .categories.filter((category) => category.kind === kind && (!category.archived || category.id === keepId))
    .map((category) => ({ value: category.id, label: category.name, look: category }));
  return <TileGrid label="Category" showsLabels choices={choices} {...props} />;
}
