export { RefusalsScreen as default } from '@/features/sync/refusals-screen';
