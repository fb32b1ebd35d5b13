import { StyleSheet, View } from "react-native";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPinIcon from "lucide-react-native/icons/map-pin";
import Trash from "lucide-react-native/icons/trash";
import { useGetHostelQuery } from "@api";
import { spacing } from "@assets/scales";
import Button from "@components/Button";
import FieldFrame from "@components/form/FieldFrame";
import IconButton from "@components/IconButton";
import MapThumbnail from "@components/map/MapThumbnail";
import Sheet from "@components/sheets/Sheet";
import QueryContent from "@components/states/QueryContent";
import Skeleton from "@components/states/Skeleton";
import { useCurrentHostel } from "@hooks/useAccount";
import { useFormField } from "@hooks/useFormField";
import { useLocationAccess } from "@hooks/useLocationAccess";
import { useSheet } from "@hooks/useSheet";
import { getErrorMessage } from "@utils/errorMessages";
import { getPosition } from "@utils/positions";
import PositionPicker from "./PositionPicker";

const PickerAtHostel = ({ onConfirm }) => {
  const hostelQuery = useGetHostelQuery({ id: useCurrentHostel().id });

  return (
    <QueryContent query={hostelQuery} skeleton={<Skeleton height={400} />}>
      {(hostel) => (
        <PositionPicker
          initialPosition={getPosition(hostel)}
          onConfirm={onConfirm}
        />
      )}
    </QueryContent>
  );
};

/** Sets a position with a pin or from the phone's location. The form's value is `{ lat, lng }`, or null. */
const PositionField = ({ name, isRequired = false, ...frameProps }) => {
  const { t } = useTranslation();
  const { setError, clearErrors } = useFormContext();
  const { requestPosition } = useLocationAccess();
  const field = useFormField({ name, isRequired });
  const pickerSheet = useSheet();

  function setPosition(position) {
    clearErrors(name);
    field.onChange(position);
    pickerSheet.close();
  }

  return (
    <FieldFrame field={field} {...frameProps}>
      {field.value && (
        <View>
          <MapThumbnail
            position={field.value}
            icon={MapPinIcon}
            label={t("positionField.preview")}
            onPress={pickerSheet.open}
          />
          {!isRequired && (
            <View style={styles.removeButton}>
              <IconButton
                icon={Trash}
                label={t("positionField.remove")}
                variant="overImage"
                onPress={() => setPosition(null)}
              />
            </View>
          )}
        </View>
      )}
      <View style={styles.buttons}>
        <Button
          title={t(
            field.value ? "positionField.movePin" : "positionField.placePin",
          )}
          icon={MapPinIcon}
          variant="secondary"
          isSmall
          onPress={pickerSheet.open}
          style={styles.button}
        />
        <Button
          title={t("positionField.useMyLocation")}
          icon={LocateFixed}
          variant="secondary"
          isSmall
          onPress={() => requestPosition().then(setPosition)}
          onError={(error) =>
            setError(name, { message: getErrorMessage(error) })
          }
          style={styles.button}
        />
      </View>
      <Sheet sheet={pickerSheet} title={t("positionField.pickerTitle")}>
        {field.value ? (
          <PositionPicker
            initialPosition={field.value}
            onConfirm={setPosition}
          />
        ) : (
          <PickerAtHostel onConfirm={setPosition} />
        )}
      </Sheet>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  removeButton: { position: "absolute", top: spacing.sm, right: spacing.sm },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1 },
});

export default PositionField;
