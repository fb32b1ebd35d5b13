import { View } from "react-native";

const FakeStreetMap = ({ markers }) =>
  markers.map(({ id, element }) => <View key={id}>{element}</View>);

export default FakeStreetMap;
