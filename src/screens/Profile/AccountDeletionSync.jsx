const AccountDeletionSync = () => null;

export default AccountDeletionSync;
