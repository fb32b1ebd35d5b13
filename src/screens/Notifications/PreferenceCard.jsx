import { useTranslation } from "react-i18next";
import IconTile from "@components/IconTile";
import RowGroup from "@components/RowGroup";
import SwitchRow from "@components/SwitchRow";
import { useAsyncAction } from "@hooks/useAsyncAction";
import { useIsOffline } from "@hooks/useIsOffline";
import { NOTIFICATION_KINDS } from "./notificationKinds";

/** The switch for one kind. Without `onChange` it is read-only. */
const PreferenceCard = ({ kind, isEnabled, onChange }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { runAction } = useAsyncAction(onChange);
  const { icon, tone } = NOTIFICATION_KINDS[kind];

  return (
    <RowGroup>
      <SwitchRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={t(`notificationKinds.${kind}.title`)}
        subtitle={t(`notificationKinds.${kind}.description`)}
        value={isEnabled}
        isDisabled={isOffline || !onChange}
        onChange={runAction}
      />
    </RowGroup>
  );
};

export default PreferenceCard;
