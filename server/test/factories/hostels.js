import { provisionHostel } from "../../src/modules/provisioning/provisioning.service.js";
import { grantMembership } from "../../src/modules/team/memberships.service.js";
import { createUser, getResponseBody } from "./users.js";

const DEFAULT_PROFILE = {
  name: "Seaside Hostel",
  timezone: "America/Montevideo",
  currency: "USD",
  lat: -34.9061,
  lng: -56.2039,
};

/** `profile` takes any column of the hostels table. Returns the row with `server` and its signed-in `manager`. */
export async function createHostel(
  server,
  { manager: managerFields, ...profile } = {},
) {
  const manager = await createUser(server, {
    displayName: "Marta Silva",
    ...managerFields,
  });
  const hostel = await provisionHostel(server.context, {
    profile: { ...DEFAULT_PROFILE, ...profile },
    managerEmail: manager.email,
  });
  return { ...hostel, server, manager };
}

export async function createStaff(
  hostel,
  { role = "staff", ...userFields } = {},
) {
  const user = await createUser(hostel.server, {
    displayName: "Mia Torres",
    ...userFields,
  });
  await grantMembership(hostel.server.db, {
    userId: user.id,
    hostelId: hostel.id,
    role,
  });
  return user;
}

/** Connects the hostel to the fake PMS and returns its account there. */
export async function connectFakePms(hostel) {
  const account = hostel.server.pms.createAccount({
    hostelId: hostel.id,
    apiUrl: hostel.server.url,
  });
  const { secret } = await getResponseBody(
    hostel.manager.put(`/hostels/${hostel.id}/pms`, { url: account.url }),
  );
  return Object.assign(account, { secret });
}
