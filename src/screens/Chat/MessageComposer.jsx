import { TextInput } from "react-native";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import fonts from "@assets/fonts";
import { sizes, spacing } from "@assets/scales";
import IconButton from "@components/IconButton";
import Row from "@components/Row";
import { useIsOffline } from "@hooks/useIsOffline";
import { useSheet } from "@hooks/useSheet";
import { createThemedStyles, useTheme } from "@hooks/useTheme";
import CommunityRulesSheet from "../Community/CommunityRulesSheet";
import { useMustAcceptRules } from "../Community/useCommunityAccess";
import { saveMessageDraft, selectMessageDraft } from "./messageDrafts";

const MAX_MESSAGE_LENGTH = 2000;
const MAX_INPUT_HEIGHT = 124;

/** Only this component reads the draft, so typing re-renders no message. */
const MessageComposer = ({
  threadId,
  placeholder,
  isCommunity,
  isDisabled,
  accessory,
  onSend,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const dispatch = useDispatch();
  const text = useSelector((state) => selectMessageDraft(state, threadId));
  const isOffline = useIsOffline();
  const mustAcceptRules = useMustAcceptRules() && isCommunity;
  const rulesSheet = useSheet();
  const canSend = text.trim() !== "" && !isOffline && !isDisabled;

  const saveText = (newText) =>
    dispatch(saveMessageDraft({ threadId, text: newText }));

  function sendDraft() {
    onSend(text.trim());
    saveText("");
  }

  return (
    <Row gap="sm" style={styles.composer}>
      {accessory}
      <TextInput
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={2}
        multiline
        maxLength={MAX_MESSAGE_LENGTH}
        value={text}
        onChangeText={saveText}
        style={styles.input}
      />
      <IconButton
        icon={ArrowUp}
        label={t("chat.send")}
        variant={canSend ? "primary" : "surface"}
        isDisabled={!canSend}
        onPress={mustAcceptRules ? rulesSheet.open : sendDraft}
      />
      {rulesSheet.isOpen && (
        <CommunityRulesSheet sheet={rulesSheet} onAccepted={sendDraft} />
      )}
    </Row>
  );
};

const useStyles = createThemedStyles((colors) => ({
  composer: {
    alignItems: "flex-end",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    // A multiline input on iOS ignores paddingVertical.
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
}));

export default MessageComposer;
