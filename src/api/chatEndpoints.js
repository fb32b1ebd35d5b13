import { api } from "./generated/pagedEndpoints";
import { definePagedEndpoint } from "./pagedEndpoint";
import { applyChanges, createHistory } from "./threadHistory";

const MAX_CATCH_UP_CHANGE_COUNT = 200;
const PHOTO_LIFETIME_SECONDS = 60;

/** Fetches only the changes when the thread is cached, and otherwise its newest page. */
async function fetchThreadHistory(
  { threadId },
  { getState },
  extraOptions,
  baseQuery,
) {
  const fetchPage = (params) =>
    baseQuery({ url: `/threads/${threadId}/messages`, params });
  const cachedHistory = selectThreadHistory(getState(), threadId);

  if (cachedHistory) {
    const { data: changes, error } = await fetchPage({
      afterSequence: cachedHistory.latestSequence,
      limit: MAX_CATCH_UP_CHANGE_COUNT,
    });
    if (error) {
      return { error };
    }
    if (
      changes.nextCursor === null &&
      changes.visibilityKey === cachedHistory.visibilityKey
    ) {
      // Socket events may have added messages during the request.
      const history =
        selectThreadHistory(getState(), threadId) ?? cachedHistory;
      return { data: applyChanges(history, changes) };
    }
  }

  const { data: page, error } = await fetchPage();
  return error ? { error } : { data: createHistory(page) };
}

function readAsDataUri(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const chatApi = api.injectEndpoints({
  endpoints: (build) => ({
    getThreadHistory: build.query({
      queryFn: fetchThreadHistory,
      providesTags: (history, error, { threadId }) => [
        { type: "messages", id: threadId },
      ],
      // It compares arrays by index, so one new message would copy every other.
      structuralSharing: false,
    }),
    // A second name for listBookingNotesPages, which keeps other people's notes out of a staff phone's storage.
    listStaffBookingNotesPages: definePagedEndpoint(build, {
      path: "/bookings/{id}/notes",
      tags: ["bookingNotes", "pms"],
    }),
    // Image drops the Authorization header in some cases, so the photo comes through httpClient.
    getRequestPhotoUri: build.query({
      query: (photoUrl) => ({ url: photoUrl, responseType: "blob" }),
      transformResponse: readAsDataUri,
      keepUnusedDataFor: PHOTO_LIFETIME_SECONDS,
    }),
  }),
});

export const { useGetThreadHistoryQuery, useGetRequestPhotoUriQuery } = chatApi;

/** @returns {import("./threadHistory").ThreadHistory | undefined} */
export function selectThreadHistory(state, threadId) {
  return chatApi.endpoints.getThreadHistory.select({ threadId })(state).data;
}
