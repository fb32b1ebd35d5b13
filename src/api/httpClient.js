import axios from "axios";

const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient(apiUrl) {
  return axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
}
