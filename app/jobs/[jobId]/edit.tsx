export { EditJobScreen as default } from '@/components/jobs/edit-job-screen';
