import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import TextButton from "@components/TextButton";
import { useExternalApps } from "@hooks/useExternalApps";
import { useLegalLinks } from "@hooks/useLegalLinks";

const LegalNotice = () => {
  const { t } = useTranslation();
  const { openUrl } = useExternalApps();
  const legalLinks = useLegalLinks();
  if (legalLinks.length === 0) {
    return null;
  }

  return (
    <View style={styles.notice}>
      <AppText variant="small" color="textSecondary" align="center">
        {t("legal.consent")}
      </AppText>
      <View style={styles.links}>
        {legalLinks.map(({ name, title, url }, index) => (
          <Fragment key={name}>
            {index > 0 && (
              <AppText variant="small" color="textSecondary">
                {t("legal.and")}
              </AppText>
            )}
            <TextButton
              title={title}
              variant="small"
              onPress={() => openUrl(url)}
            />
          </Fragment>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { flexGrow: 1, justifyContent: "flex-end" },
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    alignItems: "center",
    columnGap: spacing.xs,
    // Offsets the links' touch targets, so that they read as the next line.
    marginTop: -spacing.md,
  },
});

export default LegalNotice;
