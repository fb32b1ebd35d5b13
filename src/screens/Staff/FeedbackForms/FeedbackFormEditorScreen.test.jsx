import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import storageKeys from "@utils/storageKeys";
import { buildStaffAccount } from "../../../../test/builders/account";
import { createFakeDevice } from "../../../../test/device/createFakeDevice";
import { createErrorResponse } from "../../../../test/fakeApiServer";
import { writePersistedState } from "../../../../test/persistedState";
import { renderApp } from "../../../../test/renderApp";

const SAVE_OPERATION = "PATCH /feedback-forms/form-1";
const BED = { id: "bed", type: "rating", label: "Bed" };
const SHOWER = { id: "shower", type: "rating", label: "Shower" };
const WISHES = { id: "wishes", type: "text", label: "Any wishes?" };
const FORM = {
  id: "form-1",
  trigger: "mid_stay",
  active: true,
  questions: [BED, SHOWER, WISHES],
};

async function openEditor({ draft, responses } = {}) {
  const device = createFakeDevice();
  await writePersistedState(device.storage, storageKeys.drafts, {
    valuesByKey: { "feedbackForm:form-1": draft },
  });
  const { user, fakeApiServer } = await renderApp({
    device,
    account: buildStaffAccount("manager"),
    responses: {
      "GET /feedback-forms": { items: [FORM] },
      [SAVE_OPERATION]: FORM,
      ...responses,
    },
  });

  async function pressButton(name) {
    await user.press(await screen.findByRole("button", { name }));
  }

  async function typeLabel(label) {
    await user.paste(await screen.findByLabelText("Question"), label);
  }

  /** Returns the body of the request. */
  async function saveForm() {
    await pressButton("Save form");
    await waitFor(() =>
      expect(fakeApiServer.listRequests(SAVE_OPERATION)).toHaveLength(1),
    );
    return fakeApiServer.listRequests(SAVE_OPERATION)[0].body;
  }

  await user.press(await screen.findByRole("tab", { name: "Manage" }));
  await pressButton(/^Content/);
  await pressButton(/^Feedback forms/);
  await pressButton(/^Mid-stay form/);
  return { pressButton, typeLabel, saveForm };
}

test("the position stepper moves a question without a drag", async () => {
  const { pressButton, saveForm } = await openEditor();

  await pressButton(/^Bed/);
  await pressButton("Increase: Position");
  await pressButton("Done");

  expect(await saveForm()).toEqual({ questions: [SHOWER, BED, WISHES] });
});

test("a screen reader's action moves a question", async () => {
  const { saveForm } = await openEditor();

  fireEvent(
    await screen.findByRole("button", { name: /^Any wishes/ }),
    "accessibilityAction",
    { nativeEvent: { actionName: "moveUp" } },
  );

  expect(await saveForm()).toEqual({ questions: [BED, WISHES, SHOWER] });
});

test("removes a question", async () => {
  const { pressButton, saveForm } = await openEditor();

  await pressButton(/^Shower/);
  await pressButton("Remove question");

  expect(await saveForm()).toEqual({ questions: [BED, WISHES] });
});

test("appends a suggested question", async () => {
  const { pressButton, saveForm } = await openEditor();

  await pressButton("Add a question");
  await pressButton("Safety");

  expect((await saveForm()).questions[3]).toEqual({
    id: expect.any(String),
    type: "rating",
    label: "Safety",
  });
});

test("closing the sheet keeps the typed label", async () => {
  const { pressButton, typeLabel, saveForm } = await openEditor();
  await pressButton(/^Bed/);
  await typeLabel("Pillow");

  await pressButton("Close");

  expect((await saveForm()).questions[0]).toEqual({ ...BED, label: "Pillow" });
});

test("closing the sheet with a blank label leaves the question unchanged", async () => {
  const { pressButton, typeLabel, saveForm } = await openEditor();
  await pressButton(/^Bed/);
  await typeLabel(" ");

  await pressButton("Close");

  expect(await saveForm()).toEqual({});
});

test("a question gets a new id when its type changes", async () => {
  const { pressButton, saveForm } = await openEditor();
  await pressButton(/^Bed/);

  fireEvent.press(await screen.findByRole("radio", { name: "Text" }));
  await pressButton("Done");

  expect((await saveForm()).questions[0]).toEqual({
    id: expect.stringMatching(/^[0-9a-f-]{36}$/),
    type: "text",
    label: "Bed",
  });
});

test("shows the server's error on the question that it rejected", async () => {
  const { saveForm } = await openEditor({
    responses: {
      [SAVE_OPERATION]: createErrorResponse(422, {
        code: "VALIDATION_FAILED",
        fields: { "questions.1.label": ["REQUIRED"] },
      }),
    },
  });

  await saveForm();

  await screen.findByText("Fill this in to continue.");
  expect(screen.getByRole("button", { name: /^Shower/ })).toHaveTextContent(
    /Fill this in to continue/,
  );
});

test("saves a draft of version 1.0.0 without its blank question", async () => {
  const blankQuestion = { id: "blank", type: "rating", label: "" };
  const { saveForm } = await openEditor({
    draft: { questions: [WISHES, blankQuestion, BED] },
  });

  expect(await saveForm()).toEqual({ questions: [WISHES, BED] });
});

test("discarding a draft shows the saved questions again", async () => {
  const { pressButton } = await openEditor({ draft: { questions: [WISHES] } });

  await pressButton("Discard");

  expect(await screen.findByRole("button", { name: /^Bed/ })).toBeOnTheScreen();
});
