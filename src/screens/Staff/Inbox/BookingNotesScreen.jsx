import { useTranslation } from "react-i18next";
import BedDouble from "lucide-react-native/icons/bed-double";
import { useCreateBookingNoteMutation, useGetBookingQuery } from "@api";
import { chatApi } from "@api/chatEndpoints";
import Screen from "@components/screen/Screen";
import CardListSkeleton from "@components/states/CardListSkeleton";
import EmptyState from "@components/states/EmptyState";
import QueryList from "@components/states/QueryList";
import { usePagedQuery } from "@hooks/usePagedQuery";
import ChatContextBar from "@screens/Chat/ChatContextBar";
import BookingNoteCard from "@screens/common/Inbox/BookingNoteCard";
import { joinDetails } from "@utils/text";
import PmsSyncBadge from "../PmsSync/PmsSyncBadge";
import AddTextButton from "./AddTextButton";

const BookingNotesScreen = ({ route }) => {
  const { t } = useTranslation();
  const { bookingId } = route.params;
  const booking = useGetBookingQuery({ id: bookingId }).currentData;
  const notesQuery = usePagedQuery(
    chatApi.endpoints.listStaffBookingNotesPages,
    { id: bookingId },
  );
  const [createBookingNote] = useCreateBookingNoteMutation();

  return (
    <Screen
      title={t("bookingNotes.title")}
      footer={
        <AddTextButton
          title={t("bookingNotes.add")}
          draftKey={`bookingNote:${bookingId}`}
          label={t("bookingNotes.text")}
          description={t("bookingNotes.visibility")}
          maxLength={1000}
          onSubmit={(body) =>
            createBookingNote({ id: bookingId, body }).unwrap()
          }
        />
      }
    >
      {booking && (
        <ChatContextBar
          icon={BedDouble}
          text={joinDetails([booking.surname, booking.room, booking.reference])}
        />
      )}
      <QueryList
        query={notesQuery}
        separator="gap"
        skeleton={<CardListSkeleton />}
        emptyState={
          <EmptyState
            image="emptyInbox"
            title={t("bookingNotes.emptyTitle")}
            message={t("bookingNotes.visibility")}
          />
        }
        renderItem={({ item }) => (
          <BookingNoteCard
            note={item}
            badge={item.pmsSync && <PmsSyncBadge status={item.pmsSync} />}
          />
        )}
      />
    </Screen>
  );
};

export default BookingNotesScreen;
