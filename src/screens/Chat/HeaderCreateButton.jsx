import Plus from "lucide-react-native/icons/plus";
import Button from "@components/Button";
import IconButton from "@components/IconButton";
import { useIsNarrowLayout } from "@hooks/useIsNarrowLayout";

/** The create button beside a tab's title. It drops its label where the title would not fit. */
const HeaderCreateButton = ({ title, isCompact = false, onPress }) => {
  const isNarrowLayout = useIsNarrowLayout();

  if (isCompact || isNarrowLayout) {
    return (
      <IconButton
        icon={Plus}
        label={title}
        variant="primary"
        onPress={onPress}
      />
    );
  }
  return <Button title={title} icon={Plus} isSmall onPress={onPress} />;
};

export default HeaderCreateButton;
