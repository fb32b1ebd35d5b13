import { FormProvider } from "react-hook-form";
import Screen from "../screen/Screen";
import ScreenScrollView from "../screen/ScreenScrollView";
import SubmitButton from "./SubmitButton";

/** A Screen of fields with the submit button above the keyboard. `form` comes from useApiForm. */
const FormScreen = ({ form, submitTitle, children, ...screenProps }) => (
  <Screen
    footer={<SubmitButton form={form} title={submitTitle} />}
    {...screenProps}
  >
    <ScreenScrollView>
      <FormProvider {...form}>{children}</FormProvider>
    </ScreenScrollView>
  </Screen>
);

export default FormScreen;
