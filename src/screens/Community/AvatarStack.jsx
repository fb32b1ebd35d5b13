import { View } from "react-native";
import Avatar from "@components/Avatar";
import { createThemedStyles } from "@hooks/useTheme";

const MAX_AVATAR_COUNT = 3;
const AVATAR_SIZE = 30;

const AvatarStack = ({ names }) => {
  const styles = useStyles();

  return (
    <View style={styles.stack}>
      {names.slice(0, MAX_AVATAR_COUNT).map((name, index) => (
        <Avatar
          key={index}
          name={name}
          size={AVATAR_SIZE}
          style={[styles.avatar, index > 0 && styles.overlapping]}
        />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  stack: { flexDirection: "row" },
  avatar: { borderWidth: 2, borderColor: colors.card },
  overlapping: { marginLeft: -6 },
}));

export default AvatarStack;
