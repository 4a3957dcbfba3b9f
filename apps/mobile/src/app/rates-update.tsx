export { RepricingScreen as default } from '@/features/rates/repricing-screen';
