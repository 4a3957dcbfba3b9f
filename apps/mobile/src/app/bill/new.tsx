export { NewBillScreen as default } from '@/features/bills/bill-editor';
