export { SignScreen as default } from '@/components/deliverables/sign-screen';
