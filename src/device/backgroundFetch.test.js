import BackgroundFetch from "react-native-background-fetch";
import {
  registerHeadlessFetchTask,
  startBackgroundFetch,
} from "./backgroundFetch";

jest.mock("react-native-background-fetch", () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test("finishes a task that fails", async () => {
  await startBackgroundFetch(() => Promise.reject(new Error("Offline")));
  const [, handleFetch] = BackgroundFetch.configure.mock.lastCall;

  await handleFetch("task-1");

  expect(BackgroundFetch.finish).toHaveBeenCalledWith("task-1");
});

test("starts without an error when background refresh is off", async () => {
  BackgroundFetch.configure.mockRejectedValueOnce(new Error("1"));

  await expect(startBackgroundFetch(jest.fn())).resolves.toBeUndefined();
});

test("a headless timeout finishes without running the task", async () => {
  const task = jest.fn();
  registerHeadlessFetchTask(task);
  const [handleHeadlessEvent] =
    BackgroundFetch.registerHeadlessTask.mock.lastCall;

  await handleHeadlessEvent({ taskId: "task-1", timeout: true });

  expect(task).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith("task-1");
});
