import { z } from "zod";
import { bookingStatus } from "../../db/schema/bookings.js";
import { checkInStatus } from "../../db/schema/checkIns.js";
import {
  CalendarDate,
  Id,
  Instant,
  requiredText,
  TimeOfDay,
} from "../../http/schemas.js";
import { HostelSummary } from "../hostels/hostels.schemas.js";

export const BookingStatus = z.enum(bookingStatus.enumValues);
export const CheckInStatus = z.enum(checkInStatus.enumValues);

export const BookingSummary = z
  .object({
    id: Id,
    reference: z.string(),
    surname: z.string(),
    arrival: CalendarDate,
    departure: CalendarDate,
    nightCount: z.int(),
    room: z.string().nullable(),
    guestCount: z.int().nullable(),
    status: BookingStatus,
  })
  .meta({ id: "BookingSummary" });

// Has no birth date or document number, so the app may persist it.
const CheckInSummary = z.object({
  id: Id,
  status: CheckInStatus,
  fullName: z.string(),
  arrivalTime: TimeOfDay,
  checkInQrCode: z.string().nullable(),
});

export const Stay = z
  .object({
    id: Id,
    userId: Id.nullable(),
    displayName: z.string().nullable(),
    hostelId: Id,
    bookingId: Id,
    joinedAt: Instant,
    hostelThreadId: Id,
    staffThreadId: Id,
    accessStatus: z.enum(["active", "ended", "cancelled", "removed"]),
    accessEndsAt: Instant,
    checkInOpensOn: CalendarDate,
    isCheckInOpen: z.boolean(),
    joinedGuestCount: z.int(),
    hostel: HostelSummary,
    booking: BookingSummary,
    checkIn: CheckInSummary.nullable(),
  })
  .meta({ id: "Stay" });

export const JoinStayInput = z
  .object({
    reference: requiredText(100),
    surname: requiredText(200),
    hostelId: Id,
    joinToken: requiredText(100),
  })
  .partial()
  .refine((input) => input.joinToken || input.reference, {
    path: ["reference"],
    error: "REQUIRED",
  })
  .refine((input) => input.joinToken || input.surname, {
    path: ["surname"],
    error: "REQUIRED",
  });

export const JoinToken = z
  .object({ joinToken: z.string(), url: z.string(), expiresAt: Instant })
  .meta({ id: "JoinToken" });
