import { useTranslation } from "react-i18next";
import { useGetCampaignLinkOptionsQuery } from "@api";
import SelectField from "@components/form/SelectField";
import { formatLink, NO_LINK } from "./campaignForm";

const CampaignLinkField = ({ hostelId }) => {
  const { t } = useTranslation();
  const content = useGetCampaignLinkOptionsQuery({ hostelId }).currentData;
  const { offers = [], deals = [] } = content ?? {};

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

  // A drafted link can name an offer or a deal that has been removed since.
  const validateLink = (link) =>
    options.some(({ value }) => value === link) ||
    t("errors.CAMPAIGN_LINK_UNAVAILABLE");

  return (
    <SelectField
      name="link"
      label={t("campaign.link")}
      hint={t("common.optional")}
      options={options}
      validate={content && validateLink}
    />
  );
};

export default CampaignLinkField;
