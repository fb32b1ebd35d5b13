export async function startFakeOidcProvider() {
  return { settings: {}, async stop() {} };
}
