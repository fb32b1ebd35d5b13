import { NativeModules } from "react-native";
import { transformFileSync } from "@babel/core";
import { getApiUrl } from "./apiUrl";

function compileForRelease(apiUrl) {
  jest.replaceProperty(process, "env", {
    ...process.env,
    TOPBUNK_API_URL: apiUrl,
  });
  return transformFileSync(require.resolve("./apiUrl"), {
    envName: "production",
    compact: false,
  }).code;
}

afterEach(() => jest.restoreAllMocks());

test("a debug build uses port 3000 of the Metro host", () => {
  jest.spyOn(NativeModules.SourceCode, "getConstants").mockReturnValue({
    scriptURL: "http://192.168.1.20:8081/index.bundle?platform=ios",
  });

  expect(getApiUrl()).toBe("http://192.168.1.20:3000");
});

test.each([
  ["https://api.example.com", 'return "https://api.example.com";'],
  ["https://api.example.com:8443/", 'return "https://api.example.com:8443";'],
])(
  "a release build inlines the origin of TOPBUNK_API_URL=%s",
  (apiUrl, expectedCode) => {
    expect(compileForRelease(apiUrl)).toContain(expectedCode);
  },
);

test.each([
  undefined,
  "",
  "api.example.com",
  "http://api.example.com",
  "https://example.com/api",
  "https://user:password@api.example.com",
])("a release build fails with TOPBUNK_API_URL=%p", (apiUrl) => {
  expect(() => compileForRelease(apiUrl)).toThrow(
    "needs TOPBUNK_API_URL to be an https origin",
  );
});
