import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Button from "@components/Button";
import Column from "@components/Column";
import Row from "@components/Row";
import { useIsLargeText } from "@hooks/useIsLargeText";
import { formatMoney } from "@utils/money";

const Total = ({ subtotalMinor, currency, deal }) => {
  const { t } = useTranslation();
  const amountMinor = deal?.amountMinor ?? subtotalMinor;

  return (
    <Column aria-live="polite">
      <Row style={styles.amounts}>
        <AppText variant="title">
          {amountMinor === 0
            ? t("offer.free")
            : formatMoney({ amountMinor, currency })}
        </AppText>
        {deal && (
          <AppText aria-hidden color="textSecondary" style={styles.subtotal}>
            {formatMoney({ amountMinor: subtotalMinor, currency })}
          </AppText>
        )}
      </Row>
      {deal && (
        <AppText
          variant="small"
          weight="medium"
          color="success"
          numberOfLines={2}
        >
          {t("offer.dealApplied", {
            title: deal.title,
            discountPct: deal.discountPct,
          })}
        </AppText>
      )}
    </Column>
  );
};

/** A total with a button, whose props are `action`. `deal` has a `title` and the reduced `amountMinor`. */
const PriceBar = ({ action, ...totalProps }) => {
  if (useIsLargeText()) {
    return (
      <Column gap="sm">
        <Total {...totalProps} />
        <Button {...action} />
      </Column>
    );
  }

  return (
    <Row>
      <Column isFlexible>
        <Total {...totalProps} />
      </Column>
      <Button {...action} style={styles.button} />
    </Row>
  );
};

const styles = StyleSheet.create({
  amounts: { flexWrap: "wrap", columnGap: spacing.sm, rowGap: 0 },
  subtotal: { textDecorationLine: "line-through" },
  button: { minWidth: "40%", maxWidth: "55%" },
});

export default PriceBar;
