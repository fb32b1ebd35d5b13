import { createActivity, joinActivity } from "../factories/activities.js";
import { createConfirmedCheckIn } from "../factories/checkIns.js";
import {
  createDeal,
  createOffer,
  createPaidOrder,
  postDealGrant,
} from "../factories/extras.js";
import { createAlert, createFollowUpRequest } from "../factories/feedback.js";
import { createStaff } from "../factories/hostels.js";
import {
  createCommunityGuest,
  createMessage,
  hideMessage,
  markRead,
  reportMessage,
} from "../factories/messages.js";
import {
  buildTrustedClaims,
  signInWithProvider,
} from "../factories/platformSignIn.js";
import {
  createBookingNote,
  createReplyTemplate,
  createRequest,
  uploadRequestPhoto,
} from "../factories/requests.js";
import { createBooking, joinBooking } from "../factories/stays.js";
import { generateEmail, getResponseBody } from "../factories/users.js";

/** Each value is unique, so a table scan finds every copy of it. */
export const GUEST_DATA = {
  email: "zelda.quill@example.com",
  displayName: "Zelda Q",
  pushToken: "zelda-push-token",
  appleSubject: "zelda-apple-subject",
  googleSubject: "zelda-google-subject",
  fullName: "Griselda Quillfeather",
  birthDate: "1991-07-23",
  docNumber: "ZQ9988776",
  hostelMessage: "Anyone up for chess?",
  staffMessage: "I lost my locker key",
  staffReply: "Your key is at the desk",
  requestText: "The ladder wobbles",
  requestMessage: "It is the top rung",
  activityTitle: "Kite workshop",
  activityMeetingPoint: "Behind the lighthouse",
  activityMessage: "I will bring biscuits",
  feedbackComment: "The shower was freezing",
  followUpComment: "Warm again today",
};

export const STAFF_DATA = {
  email: "otto.vance@example.com",
  displayName: "Otto Vance",
  message: "Towels are on the second floor",
};

async function addSignInData(hostel, guest) {
  const { email, appleSubject, googleSubject } = GUEST_DATA;
  await getResponseBody(
    signInWithProvider(hostel.server, {
      provider: "apple",
      claims: buildTrustedClaims(email, { sub: appleSubject }),
    }),
  );
  await getResponseBody(
    signInWithProvider(hostel.server, {
      provider: "google",
      claims: { email, sub: googleSubject },
    }),
  );
  await getResponseBody(
    guest.patch("/me", { pushToken: GUEST_DATA.pushToken }),
  );
}

async function addInboxData(hostel, guest) {
  const threadId = guest.stay.staffThreadId;
  await createMessage(guest, threadId, GUEST_DATA.staffMessage);
  const reply = await createMessage(
    hostel.manager,
    threadId,
    GUEST_DATA.staffReply,
  );
  await markRead(guest, { threadId, sequence: reply.sequence });

  const photoId = await uploadRequestPhoto(guest);
  const request = await createRequest(guest, {
    text: GUEST_DATA.requestText,
    photoId,
  });
  await createMessage(guest, request.id, GUEST_DATA.requestMessage);
}

async function addCommunityData(hostel, { guest, companion }) {
  const message = await createMessage(
    guest,
    hostel.id,
    GUEST_DATA.hostelMessage,
  );
  await reportMessage(companion, message.id);

  const ownActivity = await createActivity(guest, {
    title: GUEST_DATA.activityTitle,
    meetingPoint: GUEST_DATA.activityMeetingPoint,
  });
  await joinActivity(companion, ownActivity);
  await joinActivity(await createCommunityGuest(hostel), ownActivity);
  await createMessage(companion, ownActivity.id);

  const otherActivity = await createActivity(companion);
  await joinActivity(guest, otherActivity);
  await createMessage(guest, otherActivity.id, GUEST_DATA.activityMessage);

  await getResponseBody(companion.put(`/me/blocks/${guest.id}`));
  await getResponseBody(
    hostel.manager.put(`/hostels/${hostel.id}/mutes/${guest.id}`),
  );
}

async function addFeedbackData(hostel, guest) {
  const alert = await createFollowUpRequest(hostel, guest, {
    answers: { improvement: GUEST_DATA.feedbackComment },
  });
  await getResponseBody(
    guest.post(`/alerts/${alert.id}/follow-up-score`, {
      score: 4,
      comment: GUEST_DATA.followUpComment,
    }),
  );
}

async function addExtrasData(hostel, guest) {
  await createPaidOrder(hostel.server, {
    guest,
    offer: await createOffer(hostel),
  });
  const deal = await createDeal(hostel, {
    isPrivate: true,
    forFutureBooking: true,
  });
  await getResponseBody(postDealGrant(hostel.manager, { deal, guest }));
}

/** Returns a guest who has left GUEST_DATA and a photo in every feature. No job has run. */
export async function createGuestWithAllData(hostel) {
  const { email, displayName, fullName, birthDate, docNumber } = GUEST_DATA;
  const companion = await createCommunityGuest(hostel);
  const guest = await joinBooking(hostel, companion.stay.booking, {
    email,
    displayName,
    communityRulesAccepted: true,
  });

  await addSignInData(hostel, guest);
  await createConfirmedCheckIn(hostel, guest, {
    fullName,
    birthDate,
    docNumber,
  });
  await addInboxData(hostel, guest);
  await addCommunityData(hostel, { guest, companion });
  await addFeedbackData(hostel, guest);
  await addExtrasData(hostel, guest);
  return guest;
}

/** Returns a second manager who has left STAFF_DATA in the staff features. */
export async function createManagerWithAllData(hostel) {
  const { email, displayName } = STAFF_DATA;
  const hostelId = hostel.id;
  const manager = await createStaff(hostel, { email, displayName });
  await getResponseBody(
    hostel.manager.post("/invites", { hostelId, email, role: "manager" }),
  );
  const managedHostel = { ...hostel, manager };
  const guest = await createCommunityGuest(hostel);

  await getResponseBody(
    manager.post("/invites", {
      hostelId,
      email: generateEmail(),
      role: "staff",
    }),
  );
  await createBooking(managedHostel);
  await createConfirmedCheckIn(managedHostel, guest);
  await createBookingNote(manager, guest.stay.bookingId, "Late arrival");
  await createReplyTemplate(managedHostel, "On our way");
  await createMessage(manager, guest.stay.staffThreadId, STAFF_DATA.message);
  await hideMessage(manager, await createMessage(guest, hostelId));
  await addExtrasData(managedHostel, guest);
  await getResponseBody(
    manager.post("/campaigns", {
      hostelId,
      title: "Quiz night",
      body: "At eight",
      audience: "checked_in",
    }),
  );

  const request = await createRequest(guest);
  await getResponseBody(manager.post(`/requests/${request.id}/claim`));
  const alert = await createAlert(hostel, guest);
  await getResponseBody(manager.post(`/alerts/${alert.id}/claim`));
  return manager;
}
