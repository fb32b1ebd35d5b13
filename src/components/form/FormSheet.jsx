import { FormProvider } from "react-hook-form";
import Sheet from "../sheets/Sheet";
import SubmitButton from "./SubmitButton";

/** A short form in a sheet. `form` comes from useApiForm. */
const FormSheet = ({ sheet, form, title, submitTitle, children }) => (
  <Sheet sheet={sheet} title={title}>
    <FormProvider {...form}>{children}</FormProvider>
    <SubmitButton form={form} title={submitTitle} />
  </Sheet>
);

export default FormSheet;
