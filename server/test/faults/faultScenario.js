import { randomUUID } from "node:crypto";
import times from "lodash-es/times.js";
import { findFreePort } from "../../dev/loopbackServer.js";
import { createOffer } from "../factories/extras.js";
import { connectFakePms, createHostel } from "../factories/hostels.js";
import { createCurrentGuest } from "../operations/deployment.js";
import { skipRetryDelays, terminateConnections } from "./databaseFaults.js";
import { startLoadBalancer } from "./loadBalancer.js";
import { createRetryingSender } from "./retryingSender.js";
import { createServiceFaults } from "./serviceFaults.js";
import { connectSocketClient } from "./socketClient.js";
import { createWorkload } from "./workload.js";

const ROUND_COUNT = 20;
const DATABASE_FAULT_ROUNDS = [2, 5, 10, 13, 16];
const GUEST_COUNT = 12;
const LATE_PAYER_COUNT = 2;
const DAILY_CAPACITY = 5;

async function seedHostel(deployment) {
  const hostel = await createHostel(deployment, {
    manager: { pushToken: randomUUID() },
  });
  const createAll = (count, createOne) => Promise.all(times(count, createOne));

  return {
    hostel,
    pms: await connectFakePms(hostel),
    guests: await createAll(GUEST_COUNT, () =>
      createCurrentGuest(hostel, { pushToken: randomUUID() }),
    ),
    arrivingGuests: await createAll(ROUND_COUNT, () =>
      createCurrentGuest(hostel),
    ),
    offers: await createAll(ROUND_COUNT, () =>
      createOffer(hostel, { dailyCapacity: DAILY_CAPACITY }),
    ),
  };
}

function connectClients({ hostel, guests, sendRequest }) {
  const getStaffThreadId = ({ stay }) => stay.staffThreadId;
  const connectClient = (user, staffThreadIds) =>
    connectSocketClient({
      url: hostel.server.url,
      user,
      threadIds: [guests[0].stay.hostelThreadId, ...staffThreadIds],
      sendRequest,
    });

  return Promise.all([
    connectClient(hostel.manager, guests.map(getStaffThreadId)),
    ...guests.map((guest) => connectClient(guest, [getStaffThreadId(guest)])),
  ]);
}

/**
 * Starts two processes behind a load balancer. In each round of `run`, every guest chats and competes
 * for one offer, another guest checks in, and one process is killed and restarted.
 */
export async function startFaultScenario(deployment) {
  const backendPorts = [await findFreePort(), await findFreePort()];
  const startBackend = (port) => deployment.startProcess({ PORT: port });
  const backends = await Promise.all(backendPorts.map(startBackend));
  const loadBalancer = await startLoadBalancer({
    port: deployment.port,
    backendPorts,
  });

  const { smtp, paymentGateway } = deployment;
  paymentGateway.sendsEvents = false;
  const { hostel, pms, guests, arrivingGuests, offers } =
    await seedHostel(deployment);
  const sender = createRetryingSender(paymentGateway);
  const clients = await connectClients({
    hostel,
    guests,
    sendRequest: sender.sendRequest,
  });
  const workload = createWorkload({ deployment, hostel, sender });
  const serviceFaults = createServiceFaults({ pms, smtp, paymentGateway });
  const terminatedConnectionCounts = [];

  // A round starts at least 55 attempts. The offsets spread the faults over them.
  async function injectProcessFault(roundIndex) {
    const index = roundIndex % backends.length;
    await sender.waitForAttempts(30 + ((roundIndex * 7) % 25));
    await backends[index].stop("SIGKILL");
    backends[index] = await startBackend(backendPorts[index]);
  }

  async function injectDatabaseFault(roundIndex) {
    if (DATABASE_FAULT_ROUNDS.includes(roundIndex)) {
      await sender.waitForAttempts(30 + roundIndex);
      terminatedConnectionCounts.push(await terminateConnections(deployment));
    }
  }

  async function runRound(roundIndex) {
    const offer = offers[roundIndex];
    const [concurrentPayment, latePayment] = await Promise.all(
      guests
        .slice(0, LATE_PAYER_COUNT)
        .map((guest) => workload.startExpiredCheckout(guest, offer)),
    );

    serviceFaults.start(roundIndex);
    await Promise.all([
      injectProcessFault(roundIndex).then(serviceFaults.stop),
      injectDatabaseFault(roundIndex),
      ...guests.map(workload.sendChatMessages),
      workload.completeCheckIn(arrivingGuests[roundIndex]),
      workload.chargeCard(concurrentPayment),
      Promise.all(
        guests
          .slice(LATE_PAYER_COUNT)
          .map((guest) => workload.orderAndPay(guest, offer)),
      ).then(() => workload.chargeCard(latePayment)),
    ]);
  }

  async function run() {
    for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
      await runRound(roundIndex);
    }
    serviceFaults.resumeResponses();
    await skipRetryDelays(deployment);
  }

  function stop() {
    clients.forEach((client) => client.close());
    loadBalancer.stop();
  }

  return {
    pms,
    guests,
    clients,
    terminatedConnectionCounts,
    acknowledged: workload.acknowledged,
    requestCounts: sender.counts,
    run,
    stop,
  };
}
