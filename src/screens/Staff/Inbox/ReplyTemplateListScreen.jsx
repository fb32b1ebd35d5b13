import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import Trash from "lucide-react-native/icons/trash";
import {
  useCreateReplyTemplateMutation,
  useDeleteReplyTemplateMutation,
  useListReplyTemplatesQuery,
} from "@api";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Card from "@components/Card";
import Column from "@components/Column";
import IconButton from "@components/IconButton";
import Screen from "@components/screen/Screen";
import ConfirmSheet from "@components/sheets/ConfirmSheet";
import CardListSkeleton from "@components/states/CardListSkeleton";
import EmptyState from "@components/states/EmptyState";
import QueryList from "@components/states/QueryList";
import Skeleton from "@components/states/Skeleton";
import { useCurrentHostel } from "@hooks/useAccount";
import { useSheet } from "@hooks/useSheet";
import AddTextButton from "./AddTextButton";

const ReplyTemplateRow = ({ template: { id, text } }) => {
  const { t } = useTranslation();
  const deleteSheet = useSheet();
  const [deleteReplyTemplate] = useDeleteReplyTemplateMutation();

  return (
    <Card style={styles.card}>
      <Column isFlexible>
        <AppText>{text}</AppText>
      </Column>
      <IconButton
        icon={Trash}
        label={`${t("common.delete")}: ${text}`}
        variant="plain"
        onPress={deleteSheet.open}
      />
      <ConfirmSheet
        sheet={deleteSheet}
        title={t("replyTemplates.deleteTitle")}
        message={text}
        confirmTitle={t("common.delete")}
        onConfirm={() => deleteReplyTemplate({ id }).unwrap()}
      />
    </Card>
  );
};

const ReplyTemplateListScreen = () => {
  const { t } = useTranslation();
  const hostelId = useCurrentHostel().id;
  const templatesQuery = useListReplyTemplatesQuery({ hostelId });
  const [createReplyTemplate] = useCreateReplyTemplateMutation();

  return (
    <Screen
      title={t("replyTemplates.title")}
      footer={
        <AddTextButton
          title={t("replyTemplates.add")}
          draftKey={`replyTemplate:${hostelId}`}
          label={t("replyTemplates.text")}
          description={t("replyTemplates.visibility")}
          maxLength={500}
          onSubmit={(fields) =>
            createReplyTemplate({ body: { ...fields, hostelId } }).unwrap()
          }
        />
      }
    >
      <QueryList
        query={templatesQuery}
        separator="gap"
        skeleton={
          <CardListSkeleton>
            <Skeleton width="70%" height={20} />
          </CardListSkeleton>
        }
        emptyState={
          <EmptyState
            image="emptyChat"
            title={t("replyTemplates.emptyTitle")}
            message={t("replyTemplates.emptyMessage")}
          />
        }
        renderItem={({ item }) => (
          <ReplyTemplateRow key={item.id} template={item} />
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: spacing.sm,
    paddingRight: spacing.xs,
  },
});

export default ReplyTemplateListScreen;
