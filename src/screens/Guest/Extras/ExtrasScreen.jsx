import { useState } from "react";
import { useTranslation } from "react-i18next";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import TicketPercent from "lucide-react-native/icons/ticket-percent";
import ChipGroup from "@components/ChipGroup";
import IconButton from "@components/IconButton";
import Screen from "@components/screen/Screen";
import EmptyState from "@components/states/EmptyState";
import QueryList from "@components/states/QueryList";
import { OFFER_KINDS } from "@screens/common/Extras/offerText";
import routeNames from "@utils/routeNames";
import { useOpenStaffChat } from "../useOpenStaffChat";
import OfferCard from "./OfferCard";
import OfferListSkeleton from "./OfferListSkeleton";
import { useOffersQuery } from "./useOffersQuery";

const ExtrasScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const openStaffChat = useOpenStaffChat();
  const offersQuery = useOffersQuery();
  const [selectedFilter, setSelectedFilter] = useState("all");

  const offers = offersQuery.currentData?.items ?? [];
  const kinds = OFFER_KINDS.filter((kind) =>
    offers.some((offer) => offer.kind === kind),
  );
  const filter = kinds.includes(selectedFilter) ? selectedFilter : "all";
  const filterOptions = ["all", ...kinds].map((value) => ({
    value,
    label: t(`extras.filters.${value}`),
  }));

  return (
    <Screen
      title={t("extras.title")}
      hasLargeTitle
      headerActions={
        <>
          <IconButton
            icon={TicketPercent}
            label={t("dealList.title")}
            onPress={() => navigation.navigate(routeNames.dealList)}
          />
          <IconButton
            icon={ReceiptText}
            label={t("orderList.title")}
            onPress={() => navigation.navigate(routeNames.orderList)}
          />
        </>
      }
    >
      {kinds.length > 1 && (
        <ChipGroup
          label={t("common.filter")}
          options={filterOptions}
          value={filter}
          onChange={setSelectedFilter}
        />
      )}
      <QueryList
        // A new filter starts at the top of the list.
        key={filter}
        query={offersQuery}
        items={offers.filter(
          (offer) => filter === "all" || offer.kind === filter,
        )}
        separator="gap"
        skeleton={<OfferListSkeleton />}
        emptyState={
          <EmptyState
            image="emptyOffers"
            title={t("extras.emptyTitle")}
            message={t("extras.emptyMessage")}
            action={{ title: t("offer.askReception"), onPress: openStaffChat }}
          />
        }
        renderItem={({ item }) => <OfferCard offer={item} />}
      />
    </Screen>
  );
};

export default ExtrasScreen;
