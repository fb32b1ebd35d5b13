import { useTranslation } from "react-i18next";
import { api } from "@api";
import CardListSkeleton from "@components/states/CardListSkeleton";
import EmptyState from "@components/states/EmptyState";
import QueryList from "@components/states/QueryList";
import { useActiveStay } from "@hooks/useAccount";
import { usePagedQuery } from "@hooks/usePagedQuery";
import BookingNoteCard from "@screens/common/Inbox/BookingNoteCard";

const GuestNoteList = () => {
  const { t } = useTranslation();
  const notesQuery = usePagedQuery(api.endpoints.listBookingNotesPages, {
    id: useActiveStay().bookingId,
  });

  return (
    <QueryList
      query={notesQuery}
      separator="gap"
      skeleton={<CardListSkeleton />}
      emptyState={
        <EmptyState
          image="emptyInbox"
          title={t("bookingNotes.emptyTitle")}
          message={t("inbox.emptyNotesMessage")}
        />
      }
      renderItem={({ item }) => <BookingNoteCard note={item} />}
    />
  );
};

export default GuestNoteList;
