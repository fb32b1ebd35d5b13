import { useTranslation } from "react-i18next";
import pick from "lodash/pick";
import TextField from "@components/form/TextField";
import SectionHeader from "@components/SectionHeader";
import HostelFormScreen from "./HostelFormScreen";
import HouseGuideSectionFields from "./HouseGuideSectionFields";

const selectValues = (hostel) =>
  pick(hostel, ["wifiName", "wifiPassword", "houseGuideSections", "terms"]);

const HouseGuideEditorScreen = () => {
  const { t } = useTranslation();

  return (
    <HostelFormScreen
      title={t("houseGuideEditor.title")}
      selectValues={selectValues}
    >
      {() => (
        <>
          <TextField
            name="wifiName"
            label={t("houseGuideEditor.wifiName")}
            maxLength={64}
            autoCapitalize="none"
            autoCorrect={false}
            nextFieldName="wifiPassword"
          />
          <TextField
            name="wifiPassword"
            label={t("houseGuideEditor.wifiPassword")}
            description={t("houseGuideEditor.wifiDescription")}
            maxLength={64}
            autoCapitalize="none"
            autoCorrect={false}
          />

          <SectionHeader title={t("houseGuideEditor.sectionsHeading")} />
          <HouseGuideSectionFields />

          <TextField
            name="terms"
            label={t("houseGuideEditor.terms")}
            hint={t("common.optional")}
            description={t("houseGuideEditor.termsDescription")}
            maxLength={10_000}
            multiline
          />
        </>
      )}
    </HostelFormScreen>
  );
};

export default HouseGuideEditorScreen;
