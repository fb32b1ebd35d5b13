import { useTranslation } from "react-i18next";
import BedDouble from "lucide-react-native/icons/bed-double";
import Navigation from "lucide-react-native/icons/navigation";
import ActionRow from "@components/ActionRow";
import AppText from "@components/AppText";
import Button from "@components/Button";
import Column from "@components/Column";
import MapThumbnail from "@components/map/MapThumbnail";
import { useExternalApps } from "@hooks/useExternalApps";
import { getPosition } from "@utils/positions";
import { useShowOnMap } from "../Local/useShowOnMap";

const HostelAddress = ({ hostel }) => {
  const { t } = useTranslation();
  const { openDirections } = useExternalApps();
  const showOnMap = useShowOnMap();
  const position = getPosition(hostel);

  return (
    <Column gap="md">
      <MapThumbnail
        position={position}
        icon={BedDouble}
        label={t("map.showOnMap")}
        onPress={() => showOnMap(hostel.id)}
      />
      <ActionRow
        action={
          <Button
            title={t("map.directions")}
            icon={Navigation}
            isSmall
            onPress={() => openDirections({ ...position, title: hostel.name })}
          />
        }
      >
        <AppText variant="heading">{hostel.name}</AppText>
        {hostel.address && (
          <AppText variant="small" color="textSecondary" selectable>
            {hostel.address}
          </AppText>
        )}
      </ActionRow>
    </Column>
  );
};

export default HostelAddress;
