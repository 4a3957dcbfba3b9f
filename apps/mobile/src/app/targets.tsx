export { TargetsScreen as default } from '@/features/settings/targets-screen';
