import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useStore } from "react-redux";
import cloneDeep from "lodash/cloneDeep";
import { draftsSlice, secureDraftsSlice } from "@redux/slices/draftsSlice";
import { pickChangedFields } from "@utils/changedFields";

/**
 * react-hook-form that starts from the draft under `draftKey` and stores the edited fields there until `clearDraft`.
 * `isDraftSecure` keeps the draft in secure storage. Most forms use useApiForm, which builds on this.
 */
export function useDraftForm({
  defaultValues,
  draftKey,
  isDraftSecure = false,
}) {
  const store = useStore();
  const { actions, selectors } = isDraftSecure
    ? secureDraftsSlice
    : draftsSlice;
  const form = useForm({
    defaultValues: {
      ...defaultValues,
      ...selectors.selectDraft(store.getState(), draftKey),
    },
  });
  const { watch } = form;
  // A draft without the untouched fields cannot revert a later change to them.
  const [initialValues] = useState(defaultValues);

  useEffect(() => {
    const { unsubscribe } = watch((values, { name }) => {
      // An update without a field name is a reset, not an edit.
      if (draftKey && name) {
        // The store freezes what it receives, and react-hook-form mutates its own values.
        store.dispatch(
          actions.draftSaved({
            key: draftKey,
            values: cloneDeep(pickChangedFields(values, initialValues)),
          }),
        );
      }
    });
    return unsubscribe;
  }, [actions, draftKey, initialValues, store, watch]);

  return {
    ...form,
    clearDraft: () => store.dispatch(actions.draftCleared(draftKey)),
  };
}
