export { PaymentScreen as default } from '@/features/bills/payment-screen';
