export { DeleteAccountPage as default } from '@/components/accountData/DeleteAccountPage';
