import { useContext } from "react";
import { Image, View } from "react-native";
import ApiUrlContext from "@context/ApiUrlContext";
import { createThemedStyles } from "@hooks/useTheme";

export const getContentImageUri = ({ apiUrl, imageUrl, size }) =>
  `${apiUrl}${imageUrl}?size=${size}`;

/**
 * Fills the box that `style` defines with a picture from the API. `children` lie over it.
 * @param {"list" | "full"} [props.size]
 * @param {number} [props.defaultImage] A bundled image, shown when `imageUrl` is null.
 */
const ContentImage = ({
  imageUrl,
  size = "list",
  defaultImage,
  style,
  children,
}) => {
  const styles = useStyles();
  const apiUrl = useContext(ApiUrlContext);
  // The path is immutable, so iOS may use its cached copy without asking the server.
  const source = imageUrl
    ? {
        uri: getContentImageUri({ apiUrl, imageUrl, size }),
        cache: "force-cache",
      }
    : defaultImage;

  return (
    <View style={[styles.frame, style]}>
      {Boolean(source) && (
        <Image
          aria-hidden
          source={source}
          resizeMode="cover"
          style={styles.image}
        />
      )}
      {children}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: "hidden", backgroundColor: colors.surface },
  image: {
    position: "absolute",
    top: 0,
    left: 0,
    width: "100%",
    height: "100%",
  },
}));

export default ContentImage;
