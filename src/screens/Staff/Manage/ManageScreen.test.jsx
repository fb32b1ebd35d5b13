import { screen } from "@testing-library/react-native";
import { buildStaffAccount } from "../../../../test/builders/account";
import { buildHostelProfile } from "../../../../test/builders/local";
import { renderApp } from "../../../../test/renderApp";

const SUMMARY = {
  todayOrderCount: 6,
  lastImportedAt: null,
  feedback: { responseCount: 3, averageScore: 13 / 3 },
  contentCounts: { offers: 8, deals: 1, tips: 12, forms: 2 },
  campaigns: { scheduledCount: 0, nextSendAt: null },
};

async function openManageTab(role, steps = []) {
  const app = await renderApp({
    account: buildStaffAccount(role),
    responses: {
      "GET /manage-summary": SUMMARY,
      "GET /hostels/hostel-1": buildHostelProfile({
        wifiName: "Seaside",
        wifiPassword: "anchor-42",
      }),
      "GET /hostels/hostel-1/setup-checklist": { steps },
    },
  });
  await app.user.press(await screen.findByRole("tab", { name: "Manage" }));
  await screen.findByText("6 orders for today");
  return app;
}

test("staff see no manager section", async () => {
  await openManageTab("staff");

  expect(
    screen.queryByText(/^(Insights|Content|Campaigns|Settings)$/),
  ).toBeNull();
});

test("staff can show the Wi-Fi password", async () => {
  const { user } = await openManageTab("staff");

  await user.press(screen.getByText("Guest Wi-Fi"));

  expect(await screen.findByText("anchor-42")).toBeOnTheScreen();
});

test("staff can open the poster", async () => {
  const { user } = await openManageTab("staff");

  await user.press(screen.getByText("QR poster"));

  expect(
    await screen.findByRole("button", { name: "Open to print" }),
  ).toBeVisible();
});

test("a manager's rows show the summary", async () => {
  await openManageTab("manager");

  expect(screen.getByText("Satisfaction 4.3 over 30 days")).toBeVisible();
  expect(
    screen.getByText("8 offers · 1 deal · 12 tips · 2 forms"),
  ).toBeVisible();
});

test("the checklist offers the first step that is not completed", async () => {
  await openManageTab("manager", [
    { name: "profile", isCompleted: true },
    { name: "reviewUrl", isCompleted: false },
    { name: "poster", isCompleted: false },
  ]);

  expect(
    await screen.findByText("Next: Add your review site link"),
  ).toBeVisible();
});
