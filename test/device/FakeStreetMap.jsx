const FakeStreetMap = () => null;

export default FakeStreetMap;
