import { deleteStayPhotos } from "./images.erasure.js";

export const jobs = [
  {
    name: "deleteStayPhotos",
    handle: ({ db }, { stayIds }) => deleteStayPhotos(db, stayIds),
  },
];
