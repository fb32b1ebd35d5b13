const LocalPrefetch = () => null;

export default LocalPrefetch;
