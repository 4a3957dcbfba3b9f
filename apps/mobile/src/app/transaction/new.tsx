export { NewTransactionScreen as default } from '@/features/editor/transaction-screens';
