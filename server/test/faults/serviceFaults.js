const FAULTS_BY_ROUND = {
  1: { smtp: "hang" },
  3: { pms: "hang" },
  4: { paymentGateway: "hang" },
  6: { smtp: "fail" },
  7: { pms: "fail" },
  8: { paymentGateway: "fail" },
  10: { smtp: "hang", pms: "hang" },
  11: { smtp: "hang", pms: "hang", paymentGateway: "hang" },
  13: { smtp: "fail", pms: "fail" },
  14: { smtp: "fail", pms: "fail", paymentGateway: "fail" },
  17: { smtp: "hang", pms: "hang" },
};

/** Makes `fakes` hang or fail from `start` to `stop`. A request that hangs gets no response until `resumeResponses`. */
export function createServiceFaults(fakes) {
  const resumeCallbacks = [];
  const suspendResponse = () =>
    new Promise((resume) => resumeCallbacks.push(resume));

  function applyFaults(faults) {
    for (const [name, fake] of Object.entries(fakes)) {
      fake.isDown = faults[name] === "fail";
      fake.beforeResponse = faults[name] === "hang" ? suspendResponse : null;
    }
  }

  return {
    start: (roundIndex) => applyFaults(FAULTS_BY_ROUND[roundIndex] ?? {}),
    stop: () => applyFaults({}),
    resumeResponses: () => resumeCallbacks.forEach((resume) => resume()),
  };
}
