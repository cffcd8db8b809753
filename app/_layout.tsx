export { RootLayout as default } from '@/components/app/root-layout';
