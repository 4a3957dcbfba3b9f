import { CategorySchema, type Category } from '../records/category';
import type { Stored } from '../records/kinds';
import { fail, ok, type Result } from '../result';
import { createChange, editChanges, type Change } from '../sync/change';
import { searchKey } from '../text/search-key';
import { tidyLine } from '../text/user-text';
import { readForm, type FormErrors } from './form-errors';

export function categoryChanges(
  draft: Category,
  { all, original }: { all: readonly Stored<'category'>[]; original?: Stored<'category'> },
  freshId: string,
): Result<Change[], FormErrors<Category>> {
  const read = readForm(CategorySchema, { ...draft, name: tidyLine(draft.name) });
  if (!read.ok) return read;
  const category = read.value;

  // Only the form checks this. Two offline devices may both add "Gym", and refusing one would strand its transactions.
  const twin = all.find(
    (other) =>
      other.id !== original?.id &&
      other.kind === category.kind &&
      searchKey(other.name) === searchKey(category.name),
  );
  if (twin && category.name !== original?.name) {
    return fail({
      name: `You already have ${twin.archived ? 'an archived' : 'a'} category named ${twin.name}.`,
    });
  }
  return ok(
    original ? editChanges('category', original, category) : [createChange('category', freshId, category)],
  );
}
