export async function startFakePaymentGateway() {
  return { settings: {}, async stop() {} };
}
