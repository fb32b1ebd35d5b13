const InboxPrefetch = () => null;

export default InboxPrefetch;
