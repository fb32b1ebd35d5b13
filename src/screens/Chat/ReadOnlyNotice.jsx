import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import Lock from "lucide-react-native/icons/lock";
import { spacing } from "@assets/scales";
import Notice from "@components/Notice";

const ReadOnlyNotice = ({ postRestriction }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.frame}>
      <Notice
        tone="neutral"
        icon={Lock}
        message={t(`chat.readOnly.${postRestriction}`)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});

export default ReadOnlyNotice;
