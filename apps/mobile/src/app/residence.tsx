export { ResidenceScreen as default } from '@/features/settings/residence-screen';
