export { NewJobScreen as default } from '@/components/jobs/new-job-screen';
