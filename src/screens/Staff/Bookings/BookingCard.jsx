import { useTranslation } from "react-i18next";
import Card from "@components/Card";
import DetailRow from "@components/DetailRow";
import { useIsNarrowLayout } from "@hooks/useIsNarrowLayout";
import { formatStayRange } from "@utils/dates";
import { joinDetails } from "@utils/text";

/** `children` are further DetailRows. */
const BookingCard = ({ booking, children }) => {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();

  return (
    <Card>
      <DetailRow label={t("booking.reference")} value={booking.reference} />
      {Boolean(booking.channelReference) && (
        <DetailRow
          label={t("booking.channelReference")}
          value={booking.channelReference}
        />
      )}
      <DetailRow
        label={t("booking.dates")}
        value={joinDetails([
          formatStayRange(booking),
          !isNarrow && t("stay.nights", { count: booking.nightCount }),
        ])}
      />
      <DetailRow
        label={t("stay.room")}
        value={booking.room ?? t("booking.noRoom")}
      />
      {Boolean(booking.guestCount) && (
        <DetailRow label={t("booking.guestCount")} value={booking.guestCount} />
      )}
      {children}
    </Card>
  );
};

export default BookingCard;
