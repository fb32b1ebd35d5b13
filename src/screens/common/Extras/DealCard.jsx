import { View } from "react-native";
import { useTranslation } from "react-i18next";
import AppText from "@components/AppText";
import Card from "@components/Card";
import Column from "@components/Column";
import Row from "@components/Row";
import { useIsLargeText } from "@hooks/useIsLargeText";
import { createThemedStyles } from "@hooks/useTheme";
import { formatFullDate } from "@utils/dates";
import { formatDealTerms } from "./dealText";

const DealText = ({ deal }) => {
  const { t } = useTranslation();

  return (
    <>
      <AppText weight="medium">{deal.title}</AppText>
      <AppText variant="small" color="textSecondary">
        {formatDealTerms(deal)}
      </AppText>
      <AppText variant="small" color="textSecondary">
        {t("deal.validUntil", { date: formatFullDate(deal.validUntil) })}
      </AppText>
    </>
  );
};

/** `trailing` ends the deal's row, and `children` follow below it. Other props go to the Card. */
const DealCard = ({ deal, trailing, children, ...cardProps }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const percent = (
    <AppText
      variant="title"
      color="warning"
      align="center"
      style={styles.percent}
    >
      {t("deal.percent", { discountPct: deal.discountPct })}
    </AppText>
  );

  return (
    <Card tone="warning" {...cardProps}>
      {isLargeText ? (
        <Column>
          <Row justify="space-between">
            {percent}
            {trailing}
          </Row>
          <DealText deal={deal} />
        </Column>
      ) : (
        <Row>
          {percent}
          <View style={styles.divider} />
          <Column isFlexible>
            <DealText deal={deal} />
          </Column>
          {trailing}
        </Row>
      )}
      {children}
    </Card>
  );
};

const useStyles = createThemedStyles((colors) => ({
  percent: { minWidth: 60 },
  divider: {
    width: 1,
    alignSelf: "stretch",
    opacity: 0.3,
    backgroundColor: colors.warning,
  },
}));

export default DealCard;
