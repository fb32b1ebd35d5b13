import { randomUUID } from "node:crypto";

const HEARTBEAT_EVENT = "process:heartbeat";
const STOP_EVENT = "process:stop";
const HEARTBEAT_INTERVAL_MS = 5000;
const PEER_TIMEOUT_MS = 15_000;

/**
 * Calls `onPeerTimeout` when another process stops sending heartbeats without an orderly shutdown.
 * Returns the function that announces the orderly shutdown of this process.
 */
export function startPeerMonitor(io, onPeerTimeout) {
  const processId = randomUUID();
  const timersByPeerId = new Map();
  const sendHeartbeat = () => io.serverSideEmit(HEARTBEAT_EVENT, processId);

  function removePeer(peerId) {
    clearTimeout(timersByPeerId.get(peerId));
    timersByPeerId.delete(peerId);
  }

  function addPeer(peerId) {
    const timer = setTimeout(() => {
      removePeer(peerId);
      onPeerTimeout();
    }, PEER_TIMEOUT_MS);
    timersByPeerId.set(peerId, timer);
    // The new peer must know this process before the next interval.
    sendHeartbeat();
  }

  io.on(HEARTBEAT_EVENT, (peerId) =>
    timersByPeerId.has(peerId)
      ? timersByPeerId.get(peerId).refresh()
      : addPeer(peerId),
  );
  io.on(STOP_EVENT, removePeer);
  const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  sendHeartbeat();

  return () => {
    clearInterval(heartbeatTimer);
    timersByPeerId.forEach((timer) => clearTimeout(timer));
    io.serverSideEmit(STOP_EVENT, processId);
  };
}
