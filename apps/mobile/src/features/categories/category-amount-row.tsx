import { percentOf, type CategoryAmount, type DualAmount } from '@expat/core';
import { useCategory } from '@/data/ledger-context';
import { AmountRow } from '@/ui/amount-row';
import { CategoryTile, PLAIN_LOOK } from '@/ui/category-tile';

interface Props {
  line: CategoryAmount;
  /** Shows the line's share of this. */
  whole?: DualAmount;
  plus?: boolean;
  onPress?: () => void;
}

export function CategoryAmountRow({ line: { categoryId, name, amount }, whole, ...props }: Props) {
  const category = useCategory(categoryId);
  const percent =
    whole && amount.local.minor > 0 ? percentOf(amount.local.minor, whole.local.minor) : undefined;
  const share = percent === undefined || percent > 100 ? undefined : `${percent || 'Under 1'}%`;
  return (
    <AmountRow
      title={name}
      subtitle={share}
      amount={amount}
      leading={<CategoryTile look={category ?? PLAIN_LOOK} size={32} />}
      {...props}
    />
  );
}
