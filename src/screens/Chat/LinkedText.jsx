import { StyleSheet } from "react-native";
import AppText from "@components/AppText";
import { useExternalApps } from "@hooks/useExternalApps";
import { splitAtUrls } from "./textLinks";

/** A user's `text`, unchanged, in which a tap on a URL opens the browser. Other props go to AppText. */
const LinkedText = ({ text, linkProps, ...textProps }) => {
  const { openUrl } = useExternalApps();

  const renderLink = (segment, index) => (
    <AppText
      key={index}
      role="link"
      color="info"
      onPress={() => openUrl(segment.text)}
      style={styles.link}
      {...linkProps}
    >
      {segment.text}
    </AppText>
  );

  return (
    <AppText {...textProps}>
      {splitAtUrls(text).map((segment, index) =>
        segment.isUrl ? renderLink(segment, index) : segment.text,
      )}
    </AppText>
  );
};

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } });

export default LinkedText;
