import { createFeedback } from "../../test/factories/feedback.js";
import { seedPastStays } from "./seedPastStays.js";

export async function seedFeedback(demo) {
  const { guests, setTimeAgo } = demo;
  await seedPastStays(demo);

  await setTimeAgo({ minutes: 50 });
  await createFeedback(guests.lucas, {
    overallScore: 5,
    answers: {
      cleanliness: 4,
      staff: 5,
      atmosphere: 5,
      improvement: "More hooks in the showers!",
    },
  });

  await setTimeAgo({ minutes: 3 });
  await createFeedback(guests.tom, {
    overallScore: 2,
    answers: {
      cleanliness: 3,
      staff: 4,
      improvement: "No hot water two mornings in a row.",
    },
  });
}
