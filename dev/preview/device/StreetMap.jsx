const StreetMap = () => null;

export default StreetMap;
