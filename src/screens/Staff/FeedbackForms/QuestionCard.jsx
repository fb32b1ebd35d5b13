import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Star from "lucide-react-native/icons/star";
import TextAlignStart from "lucide-react-native/icons/text-align-start";
import Trash2 from "lucide-react-native/icons/trash-2";
import { spacing } from "@assets/scales";
import Card from "@components/Card";
import Column from "@components/Column";
import TextField from "@components/form/TextField";
import IconButton from "@components/IconButton";
import IconText from "@components/IconText";
import Row from "@components/Row";

const MAX_LABEL_LENGTH = 120;
const TYPE_ICONS = { rating: Star, text: TextAlignStart };

/** Edits the question at `index` of the form's `questions`. `onMove` receives the new index. */
const QuestionCard = ({ type, index, isLast, onMove, onRemove }) => {
  const { t } = useTranslation();
  const position = index + 1;

  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <Column isFlexible>
          <IconText
            icon={TYPE_ICONS[type]}
            text={t(`feedbackForms.questionTypes.${type}`)}
          />
        </Column>
        <IconButton
          icon={ArrowUp}
          variant="plain"
          label={t("feedbackForms.moveUp", { position })}
          isDisabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon={ArrowDown}
          variant="plain"
          label={t("feedbackForms.moveDown", { position })}
          isDisabled={isLast}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          icon={Trash2}
          variant="plain"
          label={t("feedbackForms.removeQuestion", { position })}
          onPress={onRemove}
        />
      </Row>
      <TextField
        name={`questions.${index}.label`}
        aria-label={t("feedbackForms.question", { position })}
        placeholder={t(`feedbackForms.placeholders.${type}`)}
        maxLength={MAX_LABEL_LENGTH}
        isRequired
        isWrapping
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.md, paddingTop: 0 },
});

export default QuestionCard;
