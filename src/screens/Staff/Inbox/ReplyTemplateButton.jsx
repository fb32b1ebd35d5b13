import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { useNavigation } from "@react-navigation/native";
import Zap from "lucide-react-native/icons/zap";
import { useListReplyTemplatesQuery } from "@api";
import AppText from "@components/AppText";
import Button from "@components/Button";
import Card from "@components/Card";
import Column from "@components/Column";
import IconButton from "@components/IconButton";
import Sheet from "@components/sheets/Sheet";
import CardListSkeleton from "@components/states/CardListSkeleton";
import QueryContent from "@components/states/QueryContent";
import Skeleton from "@components/states/Skeleton";
import { useCurrentHostel } from "@hooks/useAccount";
import { useSheet } from "@hooks/useSheet";
import { appendToMessageDraft } from "@screens/Chat/messageDrafts";
import routeNames from "@utils/routeNames";

/** Inserts a reply template into the thread's draft, where staff can edit it before sending. */
const ReplyTemplateButton = ({ threadId }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const sheet = useSheet();
  const templatesQuery = useListReplyTemplatesQuery({
    hostelId: useCurrentHostel().id,
  });

  function insertTemplate({ text }) {
    dispatch(appendToMessageDraft({ threadId, text }));
    sheet.close();
  }

  function openTemplateList() {
    sheet.close();
    navigation.navigate(routeNames.replyTemplateList);
  }

  return (
    <>
      <IconButton
        icon={Zap}
        label={t("replyTemplates.title")}
        onPress={sheet.open}
      />
      <Sheet sheet={sheet} title={t("replyTemplates.title")}>
        <QueryContent
          query={templatesQuery}
          isCompact
          skeleton={
            <CardListSkeleton>
              <Skeleton width="70%" height={20} />
            </CardListSkeleton>
          }
        >
          {({ items }) => (
            <Column gap="sm">
              {items.length === 0 && (
                <AppText color="textSecondary">
                  {t("replyTemplates.emptyMessage")}
                </AppText>
              )}
              {items.map((template) => (
                <Card
                  key={template.id}
                  tone="neutral"
                  onPress={() => insertTemplate(template)}
                >
                  <AppText numberOfLines={3}>{template.text}</AppText>
                </Card>
              ))}
            </Column>
          )}
        </QueryContent>
        <Button
          title={t("replyTemplates.manage")}
          variant="secondary"
          onPress={openTemplateList}
        />
      </Sheet>
    </>
  );
};

export default ReplyTemplateButton;
