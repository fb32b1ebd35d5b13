import { TEST_LOGINS } from "./demo/testLogins.js";
import { startDevEnvironment } from "./devEnvironment.js";
import { createDevPanelApi } from "./devPanelApi.js";
import { startLoopbackServer } from "./loopbackServer.js";

/** The server's dev entry: the API with its fakes and demo data, and the dev panel's backend. */
export async function startDevServer({ apiPort }) {
  const environment = await startDevEnvironment({ apiPort });
  const devPanelApi = await startLoopbackServer(createDevPanelApi(environment));

  return {
    devPanelApiUrl: devPanelApi.url,
    testLogins: Object.values(TEST_LOGINS),
  };
}
