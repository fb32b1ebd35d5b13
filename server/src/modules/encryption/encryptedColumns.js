import { checkIns } from "../../db/schema/checkIns.js";
import { pmsConnections, pmsSyncItems } from "../../db/schema/pms.js";
import {
  appleTokenRevocations,
  pendingIdentities,
  platformIdentities,
} from "../../db/schema/users.js";

/** Every column that holds a result of `keyring.encrypt`, with the primary key of its table. */
export const ENCRYPTED_COLUMNS = [
  { column: checkIns.encryptedBirthDate, primaryKey: checkIns.id },
  { column: checkIns.encryptedDocNumber, primaryKey: checkIns.id },
  {
    column: pmsConnections.encryptedSecret,
    primaryKey: pmsConnections.hostelId,
  },
  { column: pmsSyncItems.encryptedPayload, primaryKey: pmsSyncItems.id },
  // A refresh token moves through the next three tables in this order, so one pass finds it.
  {
    column: pendingIdentities.encryptedRefreshToken,
    primaryKey: pendingIdentities.linkTokenHash,
  },
  {
    column: platformIdentities.encryptedRefreshToken,
    primaryKey: platformIdentities.authSubject,
  },
  {
    column: appleTokenRevocations.encryptedRefreshToken,
    primaryKey: appleTokenRevocations.id,
  },
];
