import { z } from "zod";
import { HostelPageQuery } from "../../http/pagination.js";
import {
  CalendarDate,
  Id,
  InstantInput,
  optionalText,
  requiredText,
  TimeOfDay,
} from "../../http/schemas.js";
import {
  BookingStatus,
  BookingSummary,
  CheckInStatus,
} from "../stays/stays.schemas.js";

const MAX_BOOKINGS_PER_EVENT = 5000;

/** The fields that every booking source supplies. */
export const BookingFields = z
  .object({
    reference: requiredText(100),
    channelReference: optionalText(100),
    surname: requiredText(200),
    firstName: optionalText(200),
    arrival: CalendarDate,
    departure: CalendarDate,
    room: optionalText(500),
    guestCount: z.int().min(1).max(500).nullish(),
  })
  .refine(({ arrival, departure }) => departure >= arrival, {
    path: ["departure"],
    error: "DEPARTURE_BEFORE_ARRIVAL",
  });

export const ManualBookingInput = BookingFields.safeExtend({
  id: Id.optional(),
  hostelId: Id,
});

export const BookingStatusChange = z.object({ status: BookingStatus });

export const BookingNameChange = z.object({
  surname: BookingFields.shape.surname,
  firstName: BookingFields.shape.firstName,
});

export const BookingsUpdatedEvent = z.object({
  type: z.literal("bookings.updated"),
  timestamp: InstantInput,
  data: z.object({
    bookings: z
      .array(
        BookingFields.safeExtend({
          pmsBookingId: requiredText(100),
          status: BookingStatus,
        }),
      )
      .max(MAX_BOOKINGS_PER_EVENT),
  }),
});

export const BookingQuery = HostelPageQuery.extend({
  filter: z
    .enum(["arriving_today", "in_house", "departing_today", "upcoming", "all"])
    .default("all"),
  search: z.string().trim().max(100).optional(),
});

const BookingGuest = z.object({
  stayId: Id,
  displayName: z.string(),
  checkInId: Id.nullable(),
  checkInStatus: CheckInStatus.nullable(),
  arrivalTime: TimeOfDay.nullable(),
});

export const Booking = z
  .object({
    ...BookingSummary.shape,
    hostelId: Id,
    pmsBookingId: z.string().nullable(),
    channelReference: z.string().nullable(),
    firstName: z.string().nullable(),
    guests: z.array(BookingGuest),
  })
  .meta({ id: "Booking" });
