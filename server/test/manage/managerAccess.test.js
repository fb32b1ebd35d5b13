import { beforeAll, expect, test } from "vitest";
import { operations } from "../../src/modules/index.js";
import { buildCampaignFields, createCampaign } from "../factories/campaigns.js";
import {
  createDeal,
  createOffer,
  createPaidOrder,
} from "../factories/extras.js";
import { getActiveForm } from "../factories/feedback.js";
import { createHostel, createStaff } from "../factories/hostels.js";
import { createGuest } from "../factories/stays.js";
import { createTip } from "../factories/tips.js";
import { getResponseBody } from "../factories/users.js";
import { server } from "../support/testServer.js";

const MANAGER_OPERATIONS = operations.filter(({ summary }) =>
  summary.includes("(manager)"),
);

// Input is validated before the role is checked, so each call needs its required fields. hostelId is added to all.
const INPUTS_BY_OPERATION_ID = {
  connectPms: { url: server.pms.createAccount({ hostelId: "unused" }).url },
  countCampaignAudience: { audience: "in_house" },
  createCampaign: buildCampaignFields(),
  createDeal: {
    title: "Deal",
    discountPct: 10,
    code: "DEAL10",
    validUntil: "2030-12-31",
  },
  createExportLink: {
    kind: "orders",
    startDate: "2030-03-01",
    endDate: "2030-03-14",
  },
  createFeedbackForm: { trigger: "mid_stay", questions: [] },
  createInvite: { email: "bruno@example.com", role: "manager" },
  createOffer: { kind: "tour", title: "Tour", priceMinor: 1000 },
  createTip: { category: "food", title: "Market", body: "Go early." },
  updateCampaign: buildCampaignFields(),
  updateTeamMember: { role: "manager" },
};

let hostel;
let staff;
let recordsByCollection;

beforeAll(async () => {
  hostel = await createHostel(server);
  staff = await createStaff(hostel);
  const offer = await createOffer(hostel);

  recordsByCollection = {
    campaigns: await createCampaign(hostel),
    deals: await createDeal(hostel),
    "feedback-forms": await getActiveForm(hostel.manager, {
      hostelId: hostel.id,
    }),
    hostels: hostel,
    invites: await getResponseBody(
      hostel.manager.post("/invites", {
        hostelId: hostel.id,
        ...INPUTS_BY_OPERATION_ID.createInvite,
      }),
    ),
    offers: offer,
    orders: await createPaidOrder(server, {
      guest: await createGuest(hostel),
      offer,
    }),
    tips: await createTip(hostel),
  };
});

function callOperation(user, { operationId, method, path, bodyFormat }) {
  const [, collection] = path.split("/");
  const params = {
    id: recordsByCollection[collection]?.id,
    userId: staff.id,
    stepName: "poster",
  };
  const url = path.replace(/:(\w+)/g, (placeholder, name) => params[name]);
  const input = { hostelId: hostel.id, ...INPUTS_BY_OPERATION_ID[operationId] };

  return bodyFormat === "multipart"
    ? user.post(url).field(input).attach("file", Buffer.from("content"), "file")
    : user[method](url, input);
}

test.each(MANAGER_OPERATIONS)(
  "staff cannot call $operationId",
  async (operation) => {
    const { body } = await callOperation(staff, operation);

    expect(body.code).toBe("MANAGER_ROLE_REQUIRED");
  },
);
