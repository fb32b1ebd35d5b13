export function createFakeFilePicker() {
  return {
    pickSpreadsheet: jest.fn(async () => ({
      name: "march.csv",
      file: "file content",
    })),
  };
}
