import { useState } from "react";
import { useTranslation } from "react-i18next";
import isEqual from "lodash/isEqual";
import Notice from "@components/Notice";
import TextButton from "@components/TextButton";

/** Shows when `form` opened from a draft, which could otherwise be mistaken for the saved values. */
const RestoredDraftNotice = ({ form, savedValues }) => {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(
    () => !isEqual(form.getValues(), savedValues),
  );

  function discardDraft() {
    form.reset(savedValues);
    form.clearDraft();
    setIsVisible(false);
  }

  return (
    isVisible && (
      <Notice
        message={t("content.draftRestored")}
        action={
          <TextButton
            title={t("content.discardDraft")}
            onPress={discardDraft}
          />
        }
      />
    )
  );
};

export default RestoredDraftNotice;
