import { screen } from "@testing-library/react-native";
import {
  buildBooking,
  buildGuestAccount,
} from "../../../../test/builders/account";
import { renderApp } from "../../../../test/renderApp";

const openHome = (stayFields) =>
  renderApp({ account: buildGuestAccount(stayFields) });

test("an in-house guest sees their room", async () => {
  await openHome({
    booking: buildBooking({ status: "in_house", room: "Dorm 6" }),
    checkIn: { id: "check-in-1", status: "confirmed" },
  });

  expect(await screen.findByText("Dorm 6")).toBeVisible();
});

test("a guest who has checked out is not offered a join code", async () => {
  await openHome({ booking: buildBooking({ status: "checked_out" }) });
  await screen.findByText("You've checked out");

  expect(screen.queryByText("Travelling with someone?")).toBeNull();
});

test("an ended stay leads to Join Stay", async () => {
  const { user } = await openHome({ accessStatus: "ended" });

  await user.press(
    await screen.findByRole("button", { name: "Add a booking" }),
  );

  expect(await screen.findByText("Find your booking")).toBeVisible();
});
