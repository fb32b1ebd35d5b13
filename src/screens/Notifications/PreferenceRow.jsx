import { useTranslation } from "react-i18next";
import Lock from "lucide-react-native/icons/lock";
import Icon from "@components/Icon";
import IconTile from "@components/IconTile";
import ListRow from "@components/ListRow";
import SwitchRow from "@components/SwitchRow";
import { useAsyncAction } from "@hooks/useAsyncAction";
import { useIsNarrowLayout } from "@hooks/useIsNarrowLayout";
import { useIsOffline } from "@hooks/useIsOffline";
import { NOTIFICATION_KINDS } from "./notificationKinds";

/** The switch for one kind. Without `onChange`, the kind is always on and shows a lock. */
const PreferenceRow = ({ kind, isEnabled, onChange }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isNarrowLayout = useIsNarrowLayout();
  const { runAction } = useAsyncAction(onChange);
  const { icon, tone } = NOTIFICATION_KINDS[kind];
  const rowProps = {
    leading: !isNarrowLayout && <IconTile icon={icon} tone={tone} />,
    title: t(`notificationKinds.${kind}.title`),
    subtitle: t(`notificationKinds.${kind}.description`),
  };

  if (!onChange) {
    return (
      <ListRow
        {...rowProps}
        trailing={<Icon icon={Lock} size={18} color="textSecondary" />}
      />
    );
  }
  return (
    <SwitchRow
      {...rowProps}
      value={isEnabled}
      isDisabled={isOffline}
      onChange={runAction}
    />
  );
};

export default PreferenceRow;
