export { EditBudgetScreen as default } from '@/features/budgets/budget-editor';
