import { cloneDeep, set } from "lodash-es";
import { expect, test } from "vitest";
import { createConfirmedCheckIn } from "../factories/checkIns.js";
import { createDeal, createOffer } from "../factories/extras.js";
import {
  createAlert,
  getActiveForm,
  listAlerts,
} from "../factories/feedback.js";
import { connectFakePms, createHostel } from "../factories/hostels.js";
import { createJpeg, uploadImage } from "../factories/images.js";
import { uploadRequestPhoto } from "../factories/requests.js";
import { buildValidRequest } from "../support/operations/catalogue.js";
import { findOperation } from "../support/operations/openApiOperations.js";
import { createScenario } from "../support/operations/scenario.js";
import { sendOperationRequest } from "../support/operations/sendOperationRequest.js";
import { server } from "../support/testServer.js";

const VALUE_FACTORIES = {
  offerId: async ({ hostel }) => (await createOffer(hostel)).id,
  dealId: async ({ hostel }) => (await createDeal(hostel)).id,
  dealCode: async ({ hostel }) => (await createDeal(hostel)).code,
  formId: async ({ guest, hostelId }) =>
    (await getActiveForm(guest, { hostelId })).id,
  checkInQrCode: async ({ hostel, guest }) =>
    (await createConfirmedCheckIn(hostel, guest)).checkInQrCode,
  webhookSecret: async ({ hostel }) => (await connectFakePms(hostel)).secret,
  imageUrl: async ({ hostel }) => uploadImage(hostel, await createJpeg()),
  coverImageUrl: async ({ hostel }) => uploadImage(hostel, await createJpeg()),
  photoId: ({ guest }) => uploadRequestPhoto(guest),
  stayId: ({ stayId }) => stayId,
  userId: ({ guest }) => guest.id,
};

test.each([
  ["getOrderQuote", "query.offerId", "OFFER_NOT_FOUND"],
  ["createPendingOrder", "body.offerId", "OFFER_NOT_FOUND"],
  ["createPendingOrder", "body.dealId", "DEAL_NOT_FOUND"],
  ["createPendingOrder", "body.dealCode", "DEAL_NOT_FOUND"],
  ["listOffers", "query.stayId", "STAY_NOT_FOUND"],
  ["createDeal", "body.offerId", "OFFER_NOT_FOUND"],
  ["updateDeal", "body.offerId", "OFFER_NOT_FOUND"],
  ["grantDeal", "body.dealId", "DEAL_NOT_FOUND"],
  ["grantDeal", "body.stayId", "STAFF_ROLE_REQUIRED"],
  ["createCampaign", "body.offerId", "CAMPAIGN_LINK_UNAVAILABLE"],
  ["createCampaign", "body.dealId", "CAMPAIGN_LINK_UNAVAILABLE"],
  ["updateCampaign", "body.offerId", "CAMPAIGN_LINK_UNAVAILABLE"],
  ["updateCampaign", "body.dealId", "CAMPAIGN_LINK_UNAVAILABLE"],
  ["submitFeedback", "body.formId", "FEEDBACK_FORM_NOT_FOUND"],
  ["createRequest", "body.photoId", "IMAGE_NOT_FOUND"],
  ["createOffer", "body.imageUrl", "IMAGE_NOT_FOUND"],
  ["updateOffer", "body.imageUrl", "IMAGE_NOT_FOUND"],
  ["createTip", "body.imageUrl", "IMAGE_NOT_FOUND"],
  ["updateTip", "body.imageUrl", "IMAGE_NOT_FOUND"],
  ["updateHostel", "body.coverImageUrl", "IMAGE_NOT_FOUND"],
  ["muteUser", "params.userId", "USER_NOT_FOUND"],
  ["updateTeamMember", "params.userId", "TEAM_MEMBER_NOT_FOUND"],
  [
    "findStayByCheckInQrCode",
    "body.checkInQrCode",
    "CHECK_IN_QR_CODE_NOT_FOUND",
  ],
  ["receivePmsEvent", "webhookSecret", "SIGNATURE_INVALID"],
  ["receivePaymentEvent", "webhookSecret", "SIGNATURE_INVALID"],
])(
  "%s with another hostel's %s answers %s",
  async (operationId, fieldPath, expectedCode) => {
    const operation = findOperation(operationId);
    const request = await buildValidRequest(
      operation,
      await createScenario(await createHostel(server)),
    );
    const createValue = VALUE_FACTORIES[fieldPath.split(".").at(-1)];
    const value = await createValue(
      await createScenario(await createHostel(server)),
    );

    const response = await sendOperationRequest(
      server,
      operation,
      set(cloneDeep(request), fieldPath, value),
    );

    expect(response.body.code).toBe(expectedCode);
  },
);

test("listAlerts with another hostel's stayId is empty", async () => {
  const { hostel, guest, stayId } = await createScenario(
    await createHostel(server),
  );
  await createAlert(hostel, guest);

  expect(await listAlerts(await createHostel(server), { stayId })).toEqual([]);
});
