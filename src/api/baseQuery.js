import { createAction } from "@reduxjs/toolkit";

// A photo on hostel Wi-Fi can take longer than the 15 s that other requests get.
const UPLOAD_OPTIONS = {
  timeout: 60_000,
  headers: { "Content-Type": "multipart/form-data" },
};

export const sessionExpired = createAction("api/sessionExpired");

/** @returns {import("./generated/schema").ErrorBody & { status?: number }} */
function convertToApiError({ response, code, message }) {
  if (!response) {
    return {
      code: code === "ETIMEDOUT" ? "TIMEOUT" : "NETWORK_ERROR",
      message,
    };
  }
  // A proxy's error page has no error code.
  const body = response.data?.code
    ? response.data
    : { code: "UNKNOWN", message };
  return { ...body, status: response.status };
}

/** RTK Query's base query on the store's `httpClient`. `axiosOptions` holds `url`, `method` and `params`. */
export async function sendApiRequest(
  { body, ...axiosOptions },
  { dispatch, getState, extra, signal },
) {
  const { token } = getState().session;
  const uploadOptions = body instanceof FormData ? UPLOAD_OPTIONS : {};
  const headers = {
    ...uploadOptions.headers,
    Authorization: token ? `Bearer ${token}` : undefined,
  };

  try {
    const response = await extra.httpClient.request({
      ...uploadOptions,
      ...axiosOptions,
      data: body,
      headers,
      signal,
    });
    return { data: response.data };
  } catch (error) {
    // A late 401 for an earlier token must not end the current session.
    if (
      error.response?.status === 401 &&
      token &&
      token === getState().session.token
    ) {
      dispatch(sessionExpired());
    }
    return { error: convertToApiError(error) };
  }
}
