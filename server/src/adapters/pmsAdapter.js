import dns from "node:dns/promises";
import { useAgent as createFilteringAgent } from "request-filtering-agent";
import ipaddr from "ipaddr.js";
import { postSignedJson } from "./signedRequest.js";

export const PMS_ERROR_CODES = [
  "PMS_URL_NOT_ALLOWED",
  "PMS_UNREACHABLE",
  "PMS_TIMEOUT",
  "PMS_UNAUTHORIZED",
  "PMS_REJECTED",
  "PMS_SERVER_ERROR",
];

function getErrorCode({ code, response }) {
  if (!response) {
    return code === "ERR_CANCELED" ? "PMS_TIMEOUT" : "PMS_UNREACHABLE";
  }
  if (response.status === 401 || response.status === 403) {
    return "PMS_UNAUTHORIZED";
  }
  return response.status >= 500 ? "PMS_SERVER_ERROR" : "PMS_REJECTED";
}

/** Returns an empty list for a host name that does not resolve. */
async function resolveAddresses(hostname) {
  const hostWithoutBrackets = hostname.replace(/^\[|\]$/g, "");
  const records = await dns
    .lookup(hostWithoutBrackets, { all: true })
    .catch(() => []);
  return records.map(({ address }) => address);
}

export function createHttpPmsAdapter({ pmsAllowedIps }) {
  const isListedAddress = (address) => pmsAllowedIps.includes(address);
  const isPublicAddress = (address) =>
    ipaddr.process(address).range() === "unicast";

  /** HTTPS may reach public or listed addresses. Plain HTTP may reach only listed addresses. */
  async function isUrlAllowed(url) {
    const { protocol, hostname } = new URL(url);
    const addresses = await resolveAddresses(hostname);

    if (protocol === "http:") {
      return addresses.length > 0 && addresses.every(isListedAddress);
    }
    return addresses.every(
      (address) => isPublicAddress(address) || isListedAddress(address),
    );
  }

  /** Resolves with `errorCode` null when the PMS accepted `event`, otherwise with one of PMS_ERROR_CODES. */
  async function sendEvent({ url, secret, eventId, event }) {
    if (!(await isUrlAllowed(url))) {
      return { errorCode: "PMS_URL_NOT_ALLOWED" };
    }

    try {
      // The agent checks the address of the actual connection, because DNS can change after isUrlAllowed.
      const agent = createFilteringAgent(url, {
        allowIPAddressList: pmsAllowedIps,
      });
      await postSignedJson({
        url,
        secret,
        webhookId: eventId,
        body: event,
        agent,
      });
      return { errorCode: null };
    } catch (error) {
      return { errorCode: getErrorCode(error) };
    }
  }

  return { isUrlAllowed, sendEvent };
}
