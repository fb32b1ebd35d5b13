import { Linking } from "react-native";
import { links } from "./links";

async function subscribeToLinks(initialUrl) {
  const initialUrlPromise = Promise.resolve(initialUrl);
  Linking.getInitialURL.mockReturnValue(initialUrlPromise);
  const listener = jest.fn();
  const unsubscribe = links.subscribe(listener);
  await initialUrlPromise;
  return { listener, unsubscribe };
}

test("reports the link that launched the app", async () => {
  const { listener } = await subscribeToLinks("topbunk://join/abc");

  expect(listener.mock.calls).toEqual([["topbunk://join/abc"]]);
});

test("reports nothing for a launch without a link", async () => {
  const { listener } = await subscribeToLinks(null);

  expect(listener).not.toHaveBeenCalled();
});

test("reports a link that arrives while the app runs", async () => {
  const { listener } = await subscribeToLinks(null);
  const [eventName, emitEvent] = Linking.addEventListener.mock.lastCall;

  emitEvent({ url: "topbunk://hostel/1" });

  expect(eventName).toBe("url");
  expect(listener.mock.calls).toEqual([["topbunk://hostel/1"]]);
});

test("removes its event listener on unsubscribe", async () => {
  const subscription = { remove: jest.fn() };
  Linking.addEventListener.mockReturnValueOnce(subscription);
  const { unsubscribe } = await subscribeToLinks(null);

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

test("passes a URL to the system", async () => {
  await links.openUrl("https://example.com/review");

  expect(Linking.openURL).toHaveBeenCalledWith("https://example.com/review");
});

test("opens the app's page in the system settings", async () => {
  await links.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
