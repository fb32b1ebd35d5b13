import { TurboModuleRegistry } from "react-native";

// Only the native module is replaced, so the library's own JavaScript is in use.
const nativeModule = {
  getValues: jest.fn(),
  setValues: jest.fn(),
  removeValues: jest.fn(),
};
jest.spyOn(TurboModuleRegistry, "get").mockReturnValueOnce(nativeModule);
const { storage } = require("./storage");

test("writes to the topbunk database", async () => {
  await storage.setItem("drafts", "{}");

  expect(nativeModule.setValues).toHaveBeenCalledWith("topbunk", [
    { key: "drafts", value: "{}" },
  ]);
});

test("reads a stored value", async () => {
  nativeModule.getValues.mockResolvedValue([{ key: "drafts", value: "{}" }]);

  expect(await storage.getItem("drafts")).toBe("{}");
});

test("removes a key", async () => {
  await storage.removeItem("drafts");

  expect(nativeModule.removeValues).toHaveBeenCalledWith("topbunk", ["drafts"]);
});
