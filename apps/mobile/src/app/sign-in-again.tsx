export { SignInAgainScreen as default } from '@/features/auth/sign-in-screen';
