export { DeliverablesScreen as default } from '@/components/deliverables/deliverables-screen';
