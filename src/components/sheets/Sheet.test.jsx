import "@locales/i18n";
import { View } from "react-native";
import Toast from "react-native-toast-message";
import { Provider } from "react-redux";
import {
  createNavigationContainerRef,
  NavigationContainer,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { configureStore } from "@reduxjs/toolkit";
import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from "@testing-library/react-native";
import { connectionSlice } from "@redux/slices/connectionSlice";
import Button from "../Button";
import Sheet from "./Sheet";

const Stack = createNativeStackNavigator();

function renderOpenSheet(children) {
  const store = configureStore({
    reducer: { connection: connectionSlice.reducer },
  });
  const navigation = createNavigationContainerRef();
  const sheet = { isOpen: true, close: jest.fn() };

  render(
    <Provider store={store}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator>
          <Stack.Screen name="First">
            {() => (
              <Sheet sheet={sheet} title="Wi-Fi">
                {children}
              </Sheet>
            )}
          </Stack.Screen>
          <Stack.Screen name="Second" component={View} />
        </Stack.Navigator>
      </NavigationContainer>
      <Toast autoHide={false} />
    </Provider>,
  );
  return { navigation, sheet };
}

function dragTitleDown(distance) {
  const title = screen.getByText("Wi-Fi");
  fireEvent(title, "responderGrant", { nativeEvent: { pageY: 500 } });
  fireEvent(title, "responderRelease", {
    nativeEvent: { pageY: 500 + distance },
  });
}

test("shows the error of a button inside it", async () => {
  renderOpenSheet(
    <Button
      title="Save"
      onPress={() => Promise.reject({ code: "STAY_NOT_FOUND" })}
    />,
  );

  await userEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(
    await screen.findByText("This stay is no longer available."),
  ).toBeVisible();
});

test("removes the error when a retry succeeds", async () => {
  const saveChanges = jest
    .fn()
    .mockRejectedValueOnce({ code: "STAY_NOT_FOUND" })
    .mockResolvedValue();
  renderOpenSheet(<Button title="Save" onPress={saveChanges} />);
  await userEvent.press(screen.getByRole("button", { name: "Save" }));
  await screen.findByText("This stay is no longer available.");

  await userEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(screen.queryByText("This stay is no longer available.")).toBeNull();
});

test("shows a toast for an action that fails after the sheet is gone", async () => {
  let rejectSave;
  const saveResult = new Promise((resolve, reject) => {
    rejectSave = reject;
  });
  const { navigation } = renderOpenSheet(
    <Button title="Save" onPress={() => saveResult} />,
  );
  await userEvent.press(screen.getByRole("button", { name: "Save" }));
  act(() => navigation.navigate("Second"));

  await act(async () => rejectSave({ code: "STAY_NOT_FOUND" }));

  expect(
    await screen.findByText("This stay is no longer available."),
  ).toBeOnTheScreen();
});

test("does not cover a screen that opens above its own", () => {
  const { navigation } = renderOpenSheet();

  act(() => navigation.navigate("Second"));

  expect(
    screen.queryByText("Wi-Fi", { includeHiddenElements: true }),
  ).toBeNull();
});

test("closes after a long downward drag on its title", () => {
  const { sheet } = renderOpenSheet();

  dragTitleDown(80);

  expect(sheet.close).toHaveBeenCalledTimes(1);
});

test("stays open after a short drag", () => {
  const { sheet } = renderOpenSheet();

  dragTitleDown(79);

  expect(sheet.close).not.toHaveBeenCalled();
});
