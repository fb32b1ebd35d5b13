const OpenRequestsTile = () => null;

export default OpenRequestsTile;
