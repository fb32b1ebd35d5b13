import { useTranslation } from "react-i18next";
import AppText from "@components/AppText";
import Card from "@components/Card";
import Column from "@components/Column";
import IconTile from "@components/IconTile";
import Row from "@components/Row";
import { useCurrentHostel } from "@hooks/useAccount";
import LinkedText from "@screens/Chat/LinkedText";
import { formatLocalDateTime } from "@utils/dates";
import { joinDetails } from "@utils/text";
import { REQUEST_CATEGORY_ICONS } from "./requestCategories";
import RequestPhoto from "./RequestPhoto";

/** The request itself, at the start of its thread. */
const RequestSummaryCard = ({
  request: { category, text, photoUrl, room, createdAt },
}) => {
  const { t } = useTranslation();
  const { timezone } = useCurrentHostel();

  return (
    <Card>
      <Row>
        <IconTile icon={REQUEST_CATEGORY_ICONS[category]} />
        <Column isFlexible>
          <AppText weight="medium">
            {t(`request.categories.${category}`)}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {joinDetails([room, formatLocalDateTime(createdAt, timezone)])}
          </AppText>
        </Column>
      </Row>
      <LinkedText text={text} selectable />
      {photoUrl && <RequestPhoto photoUrl={photoUrl} />}
    </Card>
  );
};

export default RequestSummaryCard;
