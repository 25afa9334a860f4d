// For Profile setup, from which the routes under `(app)` cannot be opened.
export { DeleteAccountPage as default } from '@/components/accountData/DeleteAccountPage';
