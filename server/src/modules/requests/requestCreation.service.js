import { and, eq } from "drizzle-orm";
import { isRepeatedCreate } from "../../db/idempotency.js";
import { images } from "../../db/schema/images.js";
import { requests } from "../../db/schema/requests.js";
import {
  acquireAdvisoryLock,
  runAfterCommit,
  runTransaction,
} from "../../db/transaction.js";
import { ConflictError, FieldError } from "../../http/errors.js";
import { getStaffRoom } from "../../realtime/rooms.js";
import { getOwnActiveStay } from "../access/access.rules.js";
import { listStaffUserIds } from "../access/access.service.js";
import { encodeUploadedImage, insertImage } from "../images/images.service.js";
import { notifyUsers } from "../notifications/notifications.service.js";
import { getTextPreview } from "../threads/messages.rules.js";
import { createThread } from "../threads/threads.service.js";
import { getRequest, REQUEST_FILTERS } from "./requests.service.js";

const MAX_ACTIVE_REQUESTS_PER_STAY = 20;

export async function uploadRequestPhoto(context, { caller, stayId, bytes }) {
  const { hostelId } = getOwnActiveStay(caller, stayId);

  const encodedImage = await encodeUploadedImage(context, {
    userId: caller.userId,
    bytes,
  });
  return {
    photoId: await insertImage(context, context.db, {
      hostelId,
      stayId,
      encodedImage,
    }),
  };
}

async function assertOwnPhoto(tx, { stayId, photoId }) {
  const photoCount = await tx.$count(
    images,
    and(eq(images.id, photoId), eq(images.stayId, stayId)),
  );
  if (photoCount === 0) {
    throw new FieldError(
      "photoId",
      "IMAGE_NOT_FOUND",
      `photoId=${photoId} is not a photo of stayId=${stayId}`,
    );
  }
}

async function assertBelowRequestLimit(tx, stayId) {
  await acquireAdvisoryLock(tx, `requests:${stayId}`);
  const activeCount = await tx.$count(
    requests,
    and(eq(requests.stayId, stayId), REQUEST_FILTERS.active()),
  );
  if (activeCount >= MAX_ACTIVE_REQUESTS_PER_STAY) {
    throw new ConflictError(
      "TOO_MANY_OPEN_REQUESTS",
      `stayId=${stayId} has ${activeCount} unresolved requests`,
    );
  }
}

async function insertRequest(context, tx, { caller, ...fields }) {
  const { hostelId, stayId, photoId, text } = fields;
  await assertBelowRequestLimit(tx, stayId);
  if (photoId) {
    await assertOwnPhoto(tx, { stayId, photoId });
  }

  const now = context.clock.now();
  const [{ id }] = await tx
    .insert(requests)
    .values({ ...fields, createdAt: now, openedAt: now })
    .returning({ id: requests.id });
  await createThread(tx, { id, kind: "request", hostelId, stayId });

  await notifyUsers(context, tx, {
    userIds: await listStaffUserIds(tx, { hostelId }),
    hostelId,
    kind: "staff_task",
    messageKey: "inbox.requestCreated",
    values: { guestName: caller.user.displayName, text: getTextPreview(text) },
    target: { type: "staffRequest", id, stayId, threadId: id },
    subjectUserId: caller.userId,
  });
  runAfterCommit(tx, () =>
    context.realtime.invalidateTags(getStaffRoom(hostelId), ["inbox"]),
  );
  return id;
}

export async function createRequest(context, { caller, ...fields }) {
  const { id, stayId } = fields;
  const { hostelId } = getOwnActiveStay(caller, stayId);

  const requestId = await runTransaction(context.db, async (tx) => {
    const isRepeat = await isRepeatedCreate(tx, {
      table: requests,
      id,
      ownerCondition: eq(requests.stayId, stayId),
    });
    return isRepeat
      ? id
      : insertRequest(context, tx, { caller, hostelId, ...fields });
  });

  await context.realtime.extendAccess([caller.userId]);
  return getRequest(context.db, { caller, requestId });
}
