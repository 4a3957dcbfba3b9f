import * as v from 'valibot';
import { userText } from '../text/user-text';
import type { RecordType } from './record-type';

/** Names an icon or a colour. An app that doesn't know the name shows a plain one. */
const LookSchema = v.pipe(v.string(), v.regex(/^[a-z][a-z0-9-]{0,29}$/, 'Choose an icon and a color.'));

export const CategorySchema = v.strictObject({
  name: userText('Name', 30),
  icon: LookSchema,
  color: LookSchema,
  kind: v.picklist(['expense', 'income'], 'A category is for expenses or for income.'),
  archived: v.boolean(),
});
export type Category = v.InferOutput<typeof CategorySchema>;

function seed(number: number, kind: Category['kind'], name: string, icon: string, color: string) {
  // Keys are per user, so fixed ids let two devices seed the same categories without making twins.
  const id = `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
  return { id, fields: { name, icon, color, kind, archived: false } satisfies Category };
}

export const SEEDED_CATEGORIES = {
  rent: seed(1, 'expense', 'Rent', 'house', 'indigo'),
  groceries: seed(2, 'expense', 'Groceries', 'basket', 'green'),
  dining: seed(3, 'expense', 'Dining', 'utensils', 'pink'),
  transport: seed(4, 'expense', 'Transport', 'train', 'blue'),
  utilities: seed(5, 'expense', 'Utilities', 'bolt', 'brown'),
  health: seed(6, 'expense', 'Health', 'heart', 'purple'),
  travel: seed(7, 'expense', 'Travel', 'plane', 'cyan'),
  other: seed(8, 'expense', 'Other', 'shapes', 'gray'),
  salary: seed(9, 'income', 'Salary', 'briefcase', 'teal'),
  freelance: seed(10, 'income', 'Freelance', 'laptop', 'olive'),
  otherIncome: seed(11, 'income', 'Other income', 'coins', 'gray'),
};

/** Where a deleted category's records go. */
export const OTHER_CATEGORY_ID: Record<Category['kind'], string> = {
  expense: SEEDED_CATEGORIES.other.id,
  income: SEEDED_CATEGORIES.otherIncome.id,
};

export function isOtherCategory(id: string): boolean {
  return id === OTHER_CATEGORY_ID.expense || id === OTHER_CATEGORY_ID.income;
}

const SEEDED_IDS = Object.values(SEEDED_CATEGORIES).map(({ id }) => id);

function rank(id: string): number {
  if (isOtherCategory(id)) return SEEDED_IDS.length + 1;
  return SEEDED_IDS.includes(id) ? SEEDED_IDS.indexOf(id) : SEEDED_IDS.length;
}

/** The seeded categories in their order, then the user's own by name, then Other. */
export function compareCategories(a: Category & { id: string }, b: Category & { id: string }): number {
  return rank(a.id) - rank(b.id) || a.name.localeCompare(b.name);
}

const OTHER_STAYS = 'This category takes in the transactions of deleted ones, so it has to stay.';

export const categoryType: RecordType<Category> = {
  schema: CategorySchema,
  fieldNames: Object.keys(CategorySchema.entries),
  groups: [],
  fixed: ['kind'],
  check(id, category) {
    const isMisused = isOtherCategory(id) && (category.archived || OTHER_CATEGORY_ID[category.kind] !== id);
    return isMisused ? { message: OTHER_STAYS } : undefined;
  },
  whyUndeletable: (id) => (isOtherCategory(id) ? OTHER_STAYS : undefined),
};
