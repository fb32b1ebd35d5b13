import { sendInviteEmail } from "./invites.service.js";

export const jobs = [{ name: "sendInviteEmail", handle: sendInviteEmail }];
