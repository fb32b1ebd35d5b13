import { ScrollView } from "react-native";
import { screen, waitFor } from "@testing-library/react-native";
import { buildGuestAccount } from "../../test/builders/account";
import { renderApp } from "../../test/renderApp";

test("pressing the selected tab scrolls its screen to the top", async () => {
  const { user } = await renderApp({ account: buildGuestAccount() });

  await user.press(await screen.findByRole("tab", { name: "Home" }));

  await waitFor(() =>
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({
      y: 0,
      animated: true,
    }),
  );
});
