import { z } from "zod";
import { staffRole } from "../../db/schema/team.js";
import { Email, Id, Instant } from "../../http/schemas.js";

const StaffRole = z.enum(staffRole.enumValues);

export const InviteInput = z.object({
  id: Id.optional(),
  hostelId: Id,
  email: Email,
  role: StaffRole,
});

export const Invite = z
  .object({
    id: Id,
    hostelId: Id,
    email: z.string(),
    role: StaffRole,
    createdAt: Instant,
    expiresAt: Instant,
    acceptedAt: Instant.nullable(),
  })
  .meta({ id: "Invite" });

export const TeamMemberParams = z.object({ id: Id, userId: Id });

export const TeamMemberChange = z.object({ role: StaffRole });

export const TeamMember = z
  .object({
    userId: Id,
    displayName: z.string(),
    email: z.string(),
    role: StaffRole,
  })
  .meta({ id: "TeamMember" });
