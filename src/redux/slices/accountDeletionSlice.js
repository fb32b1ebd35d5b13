import { createSlice } from "@reduxjs/toolkit";

export const accountDeletionSlice = createSlice({
  name: "accountDeletion",
  initialState: {},
  reducers: {},
});
