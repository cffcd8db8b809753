export { ReviewScreen as default } from '@/components/deliverables/review-screen';
