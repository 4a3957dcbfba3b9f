export { BudgetsScreen as default } from '@/features/budgets/budgets-screen';
