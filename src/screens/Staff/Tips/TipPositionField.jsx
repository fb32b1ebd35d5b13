import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Footprints from "lucide-react-native/icons/footprints";
import AppText from "@components/AppText";
import Column from "@components/Column";
import IconText from "@components/IconText";
import { useHostelPosition } from "@components/map/useHostelPosition";
import { getDistanceMeters } from "@utils/positions";
import PositionField from "@screens/common/PositionField";
import { formatDistanceFromHostel } from "@screens/common/Tips/tipText";
import PastePositionButton from "./PastePositionButton";

const TipPositionField = () => {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const position = useWatch({ name: "position" });
  const hostelPosition = useHostelPosition();

  return (
    <Column gap="sm">
      <PositionField
        name="position"
        label={t("tipEditor.position")}
        hint={t("common.optional")}
      />
      <PastePositionButton
        onPaste={(value) =>
          setValue("position", value, { shouldValidate: true })
        }
      />
      {position && hostelPosition ? (
        <IconText
          icon={Footprints}
          text={formatDistanceFromHostel(
            getDistanceMeters(hostelPosition, position),
          )}
        />
      ) : (
        <AppText variant="small" color="textSecondary">
          {t("tipEditor.positionDescription")}
        </AppText>
      )}
    </Column>
  );
};

export default TipPositionField;
