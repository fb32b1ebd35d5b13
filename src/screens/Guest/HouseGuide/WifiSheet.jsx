const WifiSheet = () => null;

export default WifiSheet;
