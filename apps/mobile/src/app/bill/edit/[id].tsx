export { EditBillScreen as default } from '@/features/bills/bill-editor';
