// Preloaded into a server process, so that a test can cause an unhandled rejection in it.
process.on("SIGUSR2", () => {
  Promise.reject(new Error("SIGUSR2 caused this rejection"));
});
