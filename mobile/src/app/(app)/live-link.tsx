export { LiveLinkPage as default } from '@/components/checkIn/LiveLinkPage';
