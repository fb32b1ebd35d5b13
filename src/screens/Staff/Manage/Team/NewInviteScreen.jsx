import { useTranslation } from "react-i18next";
import { useCreateInviteMutation } from "@api";
import FormScreen from "@components/form/FormScreen";
import TextField from "@components/form/TextField";
import { useCurrentHostel } from "@hooks/useAccount";
import { useApiForm } from "@hooks/useApiForm";
import { validateEmailAddress } from "@utils/emailAddress";
import { showSuccessToast } from "@utils/toasts";
import RoleField from "./RoleField";

const NewInviteScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const hostel = useCurrentHostel();
  const [createInvite] = useCreateInviteMutation();

  const form = useApiForm({
    draftKey: `invite:${hostel.id}`,
    defaultValues: { email: "", role: "staff" },
    async onSubmit(values, { clientId }) {
      const { email, acceptedAt } = await createInvite({
        body: { ...values, id: clientId, hostelId: hostel.id },
      }).unwrap();
      showSuccessToast(
        t(acceptedAt ? "team.memberAdded" : "team.inviteSent", { email }),
      );
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t("team.invite")}
      submitTitle={t("team.sendInvite")}
    >
      <TextField
        name="email"
        label={t("team.email")}
        description={t("team.emailDescription")}
        isRequired
        maxLength={254}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        validate={validateEmailAddress}
      />
      <RoleField />
    </FormScreen>
  );
};

export default NewInviteScreen;
