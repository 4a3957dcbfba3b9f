export { NewBudgetScreen as default } from '@/features/budgets/budget-editor';
