import { keepLocalCopy, pick } from "@react-native-documents/picker";
import { filePicker } from "./filePicker";

jest.mock("@react-native-documents/picker", () => ({
  errorCodes: { OPERATION_CANCELED: "OPERATION_CANCELED" },
  types: {},
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

const DOCUMENT = { uri: "content://downloads/7", name: "march.csv" };

test("a picked file is uploaded from its local copy", async () => {
  pick.mockResolvedValue([DOCUMENT]);
  keepLocalCopy.mockResolvedValue([
    { status: "success", localUri: "file:///cache/march.csv" },
  ]);

  expect(await filePicker.pickSpreadsheet()).toEqual({
    name: "march.csv",
    file: {
      uri: "file:///cache/march.csv",
      name: "march.csv",
      type: "application/octet-stream",
    },
  });
});

test("cancelling resolves with null", async () => {
  pick.mockRejectedValue({ code: "OPERATION_CANCELED" });

  expect(await filePicker.pickSpreadsheet()).toBeNull();
});

test("a failed copy rejects with FILE_UNAVAILABLE", async () => {
  pick.mockResolvedValue([DOCUMENT]);
  keepLocalCopy.mockResolvedValue([{ status: "error", copyError: "No space" }]);

  await expect(filePicker.pickSpreadsheet()).rejects.toMatchObject({
    code: "FILE_UNAVAILABLE",
  });
});
