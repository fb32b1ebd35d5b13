import { getErrorMessage } from "@utils/errorMessages";
import Button from "../Button";
import Notice from "../Notice";

/** Submits `form`, below the error of the last attempt if that error belongs to no field. */
const SubmitButton = ({ form, ...buttonProps }) => (
  <>
    {form.submitError && (
      <Notice tone="error" message={getErrorMessage(form.submitError)} />
    )}
    <Button
      isLoading={form.isSubmitting}
      requiresConnection
      onPress={form.submit}
      {...buttonProps}
    />
  </>
);

export default SubmitButton;
