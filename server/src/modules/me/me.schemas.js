import { z } from "zod";
import { Id } from "../../http/schemas.js";
import { HostelSummary } from "../hostels/hostels.schemas.js";
import { Stay } from "../stays/stays.schemas.js";
import { User } from "../users/users.schemas.js";

const Membership = z
  .object({
    userId: Id,
    hostelId: Id,
    role: z.enum(["guest", "staff", "manager"]),
    hostel: HostelSummary,
  })
  .meta({ id: "Membership" });

export const Me = z
  .object({
    user: User,
    memberships: z.array(Membership),
    stays: z.array(Stay),
  })
  .meta({ id: "Me" });
