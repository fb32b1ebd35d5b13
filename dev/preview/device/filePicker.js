import { chooseFile } from "./chooseFile";

export const filePicker = {
  async pickSpreadsheet() {
    const file = await chooseFile(".csv,.xlsx,.xls,.txt");
    return file && { name: file.name, file };
  },
};
