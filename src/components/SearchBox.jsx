import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import CircleX from "lucide-react-native/icons/circle-x";
import Search from "lucide-react-native/icons/search";
import { spacing } from "@assets/scales";
import Icon from "./Icon";
import IconButton from "./IconButton";
import TextBox from "./TextBox";

const SearchBox = ({ label, value, onChangeText }) => {
  const { t } = useTranslation();
  const clearButton = (
    <View style={styles.clearButton}>
      <IconButton
        icon={CircleX}
        label={t("common.clearSearch")}
        variant="plain"
        onPress={() => onChangeText("")}
      />
    </View>
  );

  return (
    <TextBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={100}
      leading={<Icon icon={Search} color="textSecondary" />}
      trailing={Boolean(value) && clearButton}
    />
  );
};

const styles = StyleSheet.create({
  // The touch target extends over the box's padding.
  clearButton: { marginRight: -spacing.md },
});

export default SearchBox;
