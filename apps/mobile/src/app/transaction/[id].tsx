export { EditTransactionScreen as default } from '@/features/editor/transaction-screens';
