export { ImportChecklistScreen as default } from '@/components/checklist/import-checklist-screen';
