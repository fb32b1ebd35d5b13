import { generatedApi } from "./generated/endpoints";

/** Adds axios's `onUploadProgress` to the generated endpoint's arguments. */
export const { useImportBookingsMutation } = generatedApi.enhanceEndpoints({
  endpoints: {
    importBookings(endpoint) {
      const buildRequest = endpoint.query;
      endpoint.query = ({ body, onUploadProgress }) => ({
        ...buildRequest({ body }),
        onUploadProgress,
      });
    },
  },
});
