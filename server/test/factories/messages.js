import { createGuest } from "./stays.js";
import { getResponseBody } from "./users.js";

/** A guest who has accepted the community rules, and so may post. */
export function createCommunityGuest(hostel, fields) {
  return createGuest(hostel, { communityRulesAccepted: true, ...fields });
}

export function postMessage(user, threadId, fields) {
  return user.post(`/threads/${threadId}/messages`, {
    text: "Hello",
    ...fields,
  });
}

export function createMessage(user, threadId, text = "Hello") {
  return getResponseBody(postMessage(user, threadId, { text }));
}

/** Sends `texts` one after another and returns the messages. */
export async function createMessages(user, threadId, texts) {
  const messages = [];
  for (const text of texts) {
    messages.push(await createMessage(user, threadId, text));
  }
  return messages;
}

export function getMessagePage(user, threadId, query) {
  return getResponseBody(user.get(`/threads/${threadId}/messages`, query));
}

export async function listMessageTexts(user, threadId, query) {
  const { items } = await getMessagePage(user, threadId, query);
  return items.map(({ text }) => text);
}

export function markRead(user, { threadId, sequence }) {
  return getResponseBody(
    user.put(`/threads/${threadId}/read-receipt`, {
      lastReadSequence: sequence,
    }),
  );
}

export function hideMessage(staff, message) {
  return getResponseBody(staff.post(`/messages/${message.id}/hide`));
}

export function reportMessage(user, messageId, reason = "spam") {
  return getResponseBody(user.put(`/messages/${messageId}/report`, { reason }));
}

export function muteGuest(staff, guest) {
  return getResponseBody(
    staff.put(`/hostels/${guest.stay.hostelId}/mutes/${guest.id}`),
  );
}
