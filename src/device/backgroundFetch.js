import BackgroundFetch from "react-native-background-fetch";

const FETCH_CONFIG = {
  // In minutes. Both systems treat it as a lower bound.
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

async function runTask(task, taskId) {
  // The system throttles an app that leaves a task unfinished. The next fetch repeats a failed one.
  await Promise.allSettled([task()]);
  BackgroundFetch.finish(taskId);
}

/** Runs `task` on Android's background fetches after the app was terminated. */
export function registerHeadlessFetchTask(task) {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(task, taskId),
  );
}

/**
 * Schedules the fetches, and runs `task` on each one while the app is alive.
 * Call it only once the app has mounted: on Android, it ends a headless task that is running.
 */
export async function startBackgroundFetch(task) {
  const configuration = BackgroundFetch.configure(
    FETCH_CONFIG,
    (taskId) => runTask(task, taskId),
    (taskId) => BackgroundFetch.finish(taskId),
  );
  // iOS rejects it when the user has turned Background App Refresh off.
  await Promise.allSettled([configuration]);
}
