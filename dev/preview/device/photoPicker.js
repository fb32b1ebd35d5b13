import { chooseFile } from "./chooseFile";

export const photoPicker = {
  async pickPhoto() {
    const file = await chooseFile("image/*");
    return file && { uri: URL.createObjectURL(file), file };
  },
};
