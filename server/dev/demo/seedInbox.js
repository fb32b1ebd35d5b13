import { createMessage, markRead } from "../../test/factories/messages.js";
import {
  createBookingNote,
  createReplyTemplate,
  createRequest,
} from "../../test/factories/requests.js";
import { getResponseBody } from "../../test/factories/users.js";

const REPLY_TEMPLATES = [
  "On my way up now.",
  "Fresh towels are at reception. Come by any time.",
  "You can leave your bags with us for free on the day you check out.",
];

async function seedRequests({ server, hostel, staff, guests, setTimeAgo }) {
  const { tom, lucas, jonas, yuna, priya } = guests;
  const requests = [
    {
      age: { hours: 49 },
      guest: tom,
      category: "info",
      text: "Where can I leave my bag?",
      responder: hostel.manager,
      reply: "In the luggage room behind reception.",
      isResolved: true,
    },
    {
      age: { hours: 22 },
      guest: lucas,
      category: "housekeeping",
      text: "Could I have a second blanket?",
      responder: staff,
      reply: "It's on your bed.",
      isResolved: true,
    },
    {
      age: { minutes: 70 },
      guest: yuna,
      category: "other",
      text: "I left a blue scarf in the kitchen",
      responder: hostel.manager,
      reply: "I will check the lost and found.",
    },
    {
      age: { minutes: 24 },
      guest: jonas,
      category: "maintenance",
      text: "Locker 14 will not open, my passport is inside",
    },
    {
      age: { minutes: 16 },
      guest: tom,
      category: "maintenance",
      text: "Reading light is broken",
      responder: staff,
      reply: "On my way up with a new bulb.",
    },
    {
      age: { minutes: 6 },
      guest: tom,
      category: "housekeeping",
      text: "Could I get an extra towel?",
    },
    {
      age: { minutes: 2 },
      guest: priya,
      category: "info",
      text: "Which bus goes to the airport?",
    },
  ];

  for (const {
    age,
    guest,
    responder,
    reply,
    isResolved,
    ...fields
  } of requests) {
    await setTimeAgo(age);
    const { id } = await createRequest(guest, fields);
    if (!reply) {
      continue;
    }

    await server.advanceTime({ minutes: 4 });
    const message = await createMessage(responder, id, reply);
    if (isResolved) {
      await getResponseBody(responder.post(`/requests/${id}/resolve`));
      await markRead(guest, message);
    }
  }
}

async function seedStaffChats({ staff, guests, setTimeAgo }) {
  const { tom, yuna, mateus } = guests;
  const messages = [
    {
      minutes: 1500,
      guest: tom,
      author: tom,
      text: "Is the kitchen open late?",
    },
    {
      minutes: 1497,
      guest: tom,
      author: staff,
      text: "Until midnight. Pots are under the sink.",
    },
    {
      minutes: 1495,
      guest: tom,
      author: tom,
      text: "Perfect, thanks!",
      reader: staff,
    },
    {
      minutes: 90,
      guest: yuna,
      author: yuna,
      text: "Hi! My bus gets in early. Can I come straight over?",
    },
    {
      minutes: 88,
      guest: yuna,
      author: staff,
      text: "Of course, beds are ready from 14:00. Top or bottom bunk?",
    },
    {
      minutes: 85,
      guest: yuna,
      author: yuna,
      text: "Bottom please, if there is one",
    },
    {
      minutes: 84,
      guest: yuna,
      author: staff,
      text: "Done. Dorm 6, by the window. See you soon!",
    },
    {
      minutes: 9,
      guest: mateus,
      author: mateus,
      text: "Can I store a surfboard with you tomorrow?",
    },
  ];

  for (const { minutes, guest, author, text, reader } of messages) {
    await setTimeAgo({ minutes });
    const message = await createMessage(author, guest.stay.staffThreadId, text);
    await markRead(author, message);
    if (reader) {
      await markRead(reader, message);
    }
  }
}

export async function seedInbox(demo) {
  const { hostel, staff, guests, setTimeAgo } = demo;
  await seedRequests(demo);
  await seedStaffChats(demo);

  await setTimeAgo({ minutes: 80 });
  await createBookingNote(
    staff,
    guests.yuna.stay.bookingId,
    "Bottom bunk by the window, as requested.",
  );
  await createBookingNote(
    staff,
    guests.tom.stay.bookingId,
    "Padlock 7 is on loan. Please return it at check-out.",
  );

  for (const text of REPLY_TEMPLATES) {
    await createReplyTemplate(hostel, text);
  }
}
