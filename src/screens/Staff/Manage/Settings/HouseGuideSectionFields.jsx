import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import AppText from "@components/AppText";
import Button from "@components/Button";
import Card from "@components/Card";
import Column from "@components/Column";
import TextField from "@components/form/TextField";
import IconButton from "@components/IconButton";
import Row from "@components/Row";
import ConfirmSheet from "@components/sheets/ConfirmSheet";
import { useSheet } from "@hooks/useSheet";

const MAX_SECTION_COUNT = 20;

/** Asks first, unless the section is empty. */
const RemoveSectionButton = ({ index, onRemove }) => {
  const { t } = useTranslation();
  const section = useWatch({ name: `houseGuideSections.${index}` });
  const sheet = useSheet();
  const number = index + 1;
  const hasText = Boolean(section?.title || section?.body);

  return (
    <>
      <IconButton
        icon={Trash}
        label={t("houseGuideEditor.remove", { number })}
        onPress={hasText ? sheet.open : onRemove}
      />
      <ConfirmSheet
        sheet={sheet}
        title={t("houseGuideEditor.removeTitle", {
          title: section?.title || t("houseGuideEditor.section", { number }),
        })}
        message={t("houseGuideEditor.removeMessage")}
        confirmTitle={t("houseGuideEditor.removeConfirm")}
        requiresConnection={false}
        onConfirm={onRemove}
      />
    </>
  );
};

const SectionCard = ({ index, sections }) => {
  const { t } = useTranslation();
  const number = index + 1;

  return (
    <Card>
      <Row gap="xs">
        <Column isFlexible>
          <AppText weight="bold">
            {t("houseGuideEditor.section", { number })}
          </AppText>
        </Column>
        <IconButton
          icon={ArrowUp}
          label={t("houseGuideEditor.moveUp", { number })}
          isDisabled={index === 0}
          onPress={() => sections.swap(index, index - 1)}
        />
        <IconButton
          icon={ArrowDown}
          label={t("houseGuideEditor.moveDown", { number })}
          isDisabled={number === sections.fields.length}
          onPress={() => sections.swap(index, index + 1)}
        />
        <RemoveSectionButton
          index={index}
          onRemove={() => sections.remove(index)}
        />
      </Row>
      <TextField
        name={`houseGuideSections.${index}.title`}
        label={t("houseGuideEditor.sectionTitle")}
        isRequired
        maxLength={60}
        nextFieldName={`houseGuideSections.${index}.body`}
      />
      <TextField
        name={`houseGuideSections.${index}.body`}
        label={t("houseGuideEditor.sectionBody")}
        isRequired
        maxLength={2000}
        multiline
      />
    </Card>
  );
};

const HouseGuideSectionFields = () => {
  const { t } = useTranslation();
  const sections = useFieldArray({ name: "houseGuideSections" });

  return (
    <>
      {sections.fields.length === 0 && (
        <AppText color="textSecondary">
          {t("houseGuideEditor.emptyMessage")}
        </AppText>
      )}
      {sections.fields.map(({ id }, index) => (
        <SectionCard key={id} index={index} sections={sections} />
      ))}
      {sections.fields.length < MAX_SECTION_COUNT && (
        <Button
          title={t("houseGuideEditor.add")}
          icon={Plus}
          variant="secondary"
          onPress={() => sections.append({ title: "", body: "" })}
        />
      )}
    </>
  );
};

export default HouseGuideSectionFields;
