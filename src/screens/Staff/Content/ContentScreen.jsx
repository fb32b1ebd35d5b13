import { useTranslation } from "react-i18next";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import MapPin from "lucide-react-native/icons/map-pin";
import MessageSquareHeart from "lucide-react-native/icons/message-square-heart";
import Ticket from "lucide-react-native/icons/ticket";
import TicketPercent from "lucide-react-native/icons/ticket-percent";
import AppText from "@components/AppText";
import Card from "@components/Card";
import Column from "@components/Column";
import Icon from "@components/Icon";
import IconTile from "@components/IconTile";
import Row from "@components/Row";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import routeNames from "@utils/routeNames";

const SECTIONS = [
  {
    key: "offers",
    icon: Ticket,
    tone: "info",
    routeName: routeNames.managedOfferList,
  },
  {
    key: "deals",
    icon: TicketPercent,
    tone: "warning",
    routeName: routeNames.managedDealList,
  },
  {
    key: "tips",
    icon: MapPin,
    tone: "success",
    routeName: routeNames.managedTipList,
  },
  {
    key: "feedbackForms",
    icon: MessageSquareHeart,
    tone: "error",
    routeName: routeNames.feedbackFormList,
  },
];

const ContentScreen = ({ navigation }) => {
  const { t } = useTranslation();

  return (
    <Screen title={t("content.title")}>
      <ScreenScrollView>
        <AppText color="textSecondary">{t("content.intro")}</AppText>
        <Column gap="md">
          {SECTIONS.map(({ key, icon, tone, routeName }) => (
            <Card key={key} onPress={() => navigation.navigate(routeName)}>
              <Row gap="lg">
                <IconTile icon={icon} tone={tone} size={56} />
                <Column gap="xs" isFlexible>
                  <AppText variant="heading">
                    {t(`content.${key}.title`)}
                  </AppText>
                  <AppText variant="small" color="textSecondary">
                    {t(`content.${key}.description`)}
                  </AppText>
                </Column>
                <Icon icon={ChevronRight} size={18} color="textSecondary" />
              </Row>
            </Card>
          ))}
        </Column>
      </ScreenScrollView>
    </Screen>
  );
};

export default ContentScreen;
