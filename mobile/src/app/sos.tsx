export { SosPage as default } from '@/components/safety/SosPage';
