import { View } from "react-native";
import { useTranslation } from "react-i18next";
import Check from "lucide-react-native/icons/check";
import { radii, sizes } from "@assets/scales";
import Icon from "@components/Icon";
import Touchable from "@components/Touchable";
import { useAsyncAction } from "@hooks/useAsyncAction";
import { useIsOffline } from "@hooks/useIsOffline";
import { createThemedStyles } from "@hooks/useTheme";
import { useFulfillmentToggle } from "./useFulfillmentToggle";

const FulfillmentCheckbox = ({ order, guestName }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const { runAction, isPending } = useAsyncAction(useFulfillmentToggle(order));
  const isFulfilled = Boolean(order.fulfilledAt);
  const isDisabled = isPending || isOffline;

  return (
    <Touchable
      role="checkbox"
      aria-checked={isFulfilled}
      aria-label={t("staffOrder.fulfilledLabel", { name: guestName })}
      disabled={isDisabled}
      onPress={runAction}
      style={[styles.touchTarget, isDisabled && styles.disabled]}
    >
      <View style={[styles.checkbox, isFulfilled && styles.checkedCheckbox]}>
        {isFulfilled && <Icon icon={Check} size={18} color="background" />}
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles((colors) => ({
  touchTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "flex-end",
    justifyContent: "center",
  },
  checkbox: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.textSecondary,
  },
  checkedCheckbox: {
    borderColor: colors.success,
    backgroundColor: colors.success,
  },
  disabled: { opacity: 0.4 },
}));

export default FulfillmentCheckbox;
