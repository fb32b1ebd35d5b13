import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useGetCommunityQuery } from "@api";
import { sizes } from "@assets/scales";
import AppText from "@components/AppText";
import IconButton from "@components/IconButton";
import Row from "@components/Row";
import Touchable from "@components/Touchable";
import { useCurrentHostel } from "@hooks/useAccount";
import { useSheet } from "@hooks/useSheet";
import { joinDetails } from "@utils/text";
import AvatarStack from "./AvatarStack";
import CommunityRulesSheet from "./CommunityRulesSheet";

/** Shows how many guests are in the community, and opens the house rules. */
const CommunityPresence = () => {
  const { t } = useTranslation();
  const rulesSheet = useSheet();
  const { currentData: community } = useGetCommunityQuery({
    hostelId: useCurrentHostel().id,
  });
  const countText = t("community.guestCount", { count: community?.guestCount });

  return (
    <>
      {community?.sampleNames.length > 0 ? (
        <Touchable
          aria-label={joinDetails([countText, t("communityRules.title")])}
          onPress={rulesSheet.open}
        >
          <Row gap="xs" style={styles.button}>
            <AvatarStack names={community.sampleNames} />
            <AppText
              variant="small"
              color="textSecondary"
              maxFontSizeMultiplier={1.2}
            >
              {countText}
            </AppText>
          </Row>
        </Touchable>
      ) : (
        <IconButton
          icon={ShieldCheck}
          label={t("communityRules.title")}
          onPress={rulesSheet.open}
        />
      )}
      {rulesSheet.isOpen && <CommunityRulesSheet sheet={rulesSheet} />}
    </>
  );
};

const styles = StyleSheet.create({ button: { minHeight: sizes.touchTarget } });

export default CommunityPresence;
