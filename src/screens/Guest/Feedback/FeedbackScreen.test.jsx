import { act, screen } from "@testing-library/react-native";
import { buildGuestAccount } from "../../../../test/builders/account";
import { createErrorResponse } from "../../../../test/fakeApiServer";
import { renderApp } from "../../../../test/renderApp";

const PROMPT = { formId: "form-1", trigger: "mid_stay", isDue: true };
const FORM = {
  id: "form-1",
  trigger: "mid_stay",
  questions: [
    { id: "bed", type: "rating", label: "Bed" },
    { id: "wish", type: "text", label: "Any wishes?" },
  ],
};
const RESPONSE = {
  id: "response-1",
  overallScore: 4,
  comment: "Lovely",
  unhappy: false,
  reviewUrl: "https://reviews.example",
};

async function openFormWithScore(responses) {
  const app = await renderApp({
    account: buildGuestAccount(),
    responses: {
      "GET /feedback-prompts": { items: [PROMPT], followUpAlertId: null },
      "GET /feedback-forms": { items: [FORM] },
      "POST /feedback": RESPONSE,
      ...responses,
    },
  });
  await app.user.press(await screen.findByRole("radio", { name: "Good" }));
  return {
    ...app,
    sendButton: await screen.findByRole("button", { name: "Send feedback" }),
  };
}

test("sends the score from Home with only the answered questions", async () => {
  const { user, fakeApiServer, sendButton } = await openFormWithScore();

  await user.press(screen.getByRole("radio", { name: "Bed: 3 of 5" }));
  await user.press(sendButton);

  await screen.findByText("Thank you, Ana");
  expect(fakeApiServer.listRequests("POST /feedback")[0].body).toEqual({
    id: expect.any(String),
    stayId: "stay-1",
    formId: "form-1",
    overallScore: 4,
    answers: { bed: 3 },
  });
});

test("copies the guest's comment for the review site", async () => {
  const { user, device, sendButton } = await openFormWithScore();
  await user.press(sendButton);

  await user.press(
    await screen.findByRole("button", { name: "Copy for your review" }),
  );

  expect(device.clipboard.copyText).toHaveBeenCalledWith("Lovely");
});

test("a failed send keeps the typed text", async () => {
  const { user, sendButton } = await openFormWithScore({
    "POST /feedback": createErrorResponse(500, { code: "INTERNAL_ERROR" }),
  });
  await user.paste(screen.getByLabelText("Any wishes?"), "More hooks");

  await user.press(sendButton);

  await screen.findByText(/Something went wrong/);
  expect(screen.getByLabelText("Any wishes?")).toHaveDisplayValue("More hooks");
});

test("the send button is disabled offline", async () => {
  const { device } = await openFormWithScore();

  act(() => device.connectivity.setReachable(false));

  expect(screen.getByRole("button", { name: "Send feedback" })).toBeDisabled();
});
