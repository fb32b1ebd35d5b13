import { useTranslation } from "react-i18next";
import { useGetCampaignLinkOptionsQuery } from "@api";
import SelectField from "@components/form/SelectField";
import { formatLink, NO_LINK } from "./campaignForm";

const CampaignLinkField = ({ hostelId }) => {
  const { t } = useTranslation();
  const { offers = [], deals = [] } =
    useGetCampaignLinkOptionsQuery({ hostelId }).currentData ?? {};

  const options = [
    { value: NO_LINK, label: t("campaign.noLink") },
    ...offers.map(({ id, title }) => ({
      value: formatLink({ offerId: id }),
      label: t("campaignEditor.offerLink", { title }),
    })),
    ...deals.map(({ id, title }) => ({
      value: formatLink({ dealId: id }),
      label: t("campaignEditor.dealLink", { title }),
    })),
  ];

  return (
    <SelectField
      name="link"
      label={t("campaign.link")}
      hint={t("common.optional")}
      options={options}
    />
  );
};

export default CampaignLinkField;
