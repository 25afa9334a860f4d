export { AccountStatus as default } from '@/components/moderation/AccountStatus';
