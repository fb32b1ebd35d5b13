import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from "@react-native-documents/picker";

// Android providers also report a CSV file as plain text or as an XLS file.
const SPREADSHEET_TYPES = [types.csv, types.xlsx, types.xls, types.plainText];

function ignoreCancellation(error) {
  if (error.code !== errorCodes.OPERATION_CANCELED) {
    throw error;
  }
  return [];
}

export const filePicker = {
  /** @returns `name` and `file` for createMultipartBody, or null when the user cancels. */
  async pickSpreadsheet() {
    const [document] = await pick({ type: SPREADSHEET_TYPES }).catch(
      ignoreCancellation,
    );
    if (!document) {
      return null;
    }

    const name = document.name ?? "bookings";
    // Access to the picked URI is temporary, and each preview uploads the file again.
    const [copy] = await keepLocalCopy({
      files: [{ uri: document.uri, fileName: name }],
      destination: "cachesDirectory",
    });
    if (copy.status === "error") {
      throw Object.assign(
        new Error(`keepLocalCopy failed with copyError=${copy.copyError}`),
        { code: "FILE_UNAVAILABLE" },
      );
    }

    // Android refuses a multipart file without a type. The server reads the format from the content.
    return {
      name,
      file: { uri: copy.localUri, name, type: "application/octet-stream" },
    };
  },
};
