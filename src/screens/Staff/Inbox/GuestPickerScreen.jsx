import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import { api } from "@api";
import { spacing } from "@assets/scales";
import Avatar from "@components/Avatar";
import ListRow from "@components/ListRow";
import Screen from "@components/screen/Screen";
import SearchBox from "@components/SearchBox";
import EmptyState from "@components/states/EmptyState";
import QueryList from "@components/states/QueryList";
import { useCurrentHostel } from "@hooks/useAccount";
import { useDebouncedValue } from "@hooks/useDebouncedValue";
import { usePagedQuery } from "@hooks/usePagedQuery";
import { formatStayRange } from "@utils/dates";
import routeNames from "@utils/routeNames";
import { joinDetails } from "@utils/text";

const GuestPickerScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const recipientsQuery = usePagedQuery(api.endpoints.listChatRecipientsPages, {
    hostelId: useCurrentHostel().id,
    search: useDebouncedValue(searchText.trim()),
  });

  return (
    <Screen title={t("guestPicker.title")}>
      <View style={styles.search}>
        <SearchBox
          label={t("guestPicker.search")}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <QueryList
        query={recipientsQuery}
        emptyState={
          <EmptyState
            image="emptySearch"
            title={t("guestPicker.emptyTitle")}
            message={t("guestPicker.emptyMessage")}
          />
        }
        renderItem={({ item }) => (
          <ListRow
            leading={<Avatar name={item.guestName} />}
            title={item.guestName}
            subtitle={joinDetails([item.room, formatStayRange(item)])}
            onPress={() =>
              navigation.replace(routeNames.staffChat, { stayId: item.id })
            }
          />
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg },
});

export default GuestPickerScreen;
