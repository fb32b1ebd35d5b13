import { useTranslation } from "react-i18next";
import AppText from "@components/AppText";
import { useMe } from "@hooks/useAccount";
import { getFirstName } from "@utils/text";

/** "Mia: On my way", or "You: …" for the user's own message. Other props go to AppText. */
const MessagePreviewText = ({
  message: { authorId, authorName, text },
  ...textProps
}) => {
  const { t } = useTranslation();
  const { user } = useMe();
  const name = authorId === user.id ? t("chat.you") : getFirstName(authorName);

  return (
    <AppText variant="small" numberOfLines={2} {...textProps}>
      {t("chat.preview", { name, text })}
    </AppText>
  );
};

export default MessagePreviewText;
