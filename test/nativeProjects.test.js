// The native projects repeat values from the JavaScript code and its packages. These tests keep the copies equal.
import fs from "node:fs";
import colors from "@assets/colors";
import fonts from "@assets/fonts";
import { LANGUAGES } from "@locales/languages";
import { parseJoinLink } from "@utils/joinLinks";
import packageInfo from "../package.json";

const readText = (path) => fs.readFileSync(path, "utf8");
const listMatches = (text, pattern) =>
  Array.from(text.matchAll(pattern), (match) => match[1]);
const listPermissions = (manifest) =>
  listMatches(manifest, /<uses-permission\s+android:name="(.+?)"/g);

const androidManifest = readText("android/app/src/main/AndroidManifest.xml");
const infoPlist = readText("ios/Topbunk/Info.plist");
const xcodeProject = readText("ios/Topbunk.xcodeproj/project.pbxproj");

describe("Android", () => {
  test("the manifest declares or removes each permission that a package merges in", () => {
    const mergedPermissions = Object.keys(packageInfo.dependencies)
      .map(
        (name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`,
      )
      .filter((path) => fs.existsSync(path))
      .flatMap((path) => listPermissions(readText(path)));

    expect(mergedPermissions).toContain("android.permission.INTERNET");
    expect(listPermissions(androidManifest)).toEqual(
      expect.arrayContaining(mergedPermissions),
    );
  });

  test("the manifest registers the scheme of join links", () => {
    const [scheme] = listMatches(androidManifest, /android:scheme="(.+?)"/g);

    expect(parseJoinLink(`${scheme}://join/abc`)).toEqual({ joinToken: "abc" });
  });

  test.each([
    ["light", "values"],
    ["dark", "values-night"],
  ])("the window has the %s theme's background", (colorScheme, directory) => {
    expect(
      readText(`android/app/src/main/res/${directory}/colors.xml`),
    ).toContain(
      `<color name="app_background">${colors[colorScheme].background}<`,
    );
  });
});

describe("iOS", () => {
  test("Info.plist registers the same URL schemes as Android", () => {
    const androidSchemes = [
      ...listMatches(androidManifest, /android:scheme="(.+?)"/g),
      ...listMatches(
        readText("android/app/build.gradle"),
        /appAuthRedirectScheme: "(.+?)"/g,
      ),
    ];

    expect(androidSchemes).toEqual(["topbunk", "app.topbunk"]);
    expect(
      listMatches(
        infoPlist,
        /CFBundleURLSchemes<\/key>\s*<array>\s*<string>(.+?)</g,
      ),
    ).toEqual(androidSchemes);
  });

  test("the scene delegate that Info.plist names is compiled", () => {
    const [className] = listMatches(
      infoPlist,
      /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)</g,
    );

    expect(xcodeProject).toContain(`${className}.swift in Sources`);
  });

  test("both build configurations have the version of package.json", () => {
    expect(listMatches(xcodeProject, /MARKETING_VERSION = (.+);/g)).toEqual([
      packageInfo.version,
      packageInfo.version,
    ]);
  });

  test.each(Object.values(fonts))(
    "the font %s is bundled and registered",
    (fontName) => {
      expect(xcodeProject).toContain(`${fontName}.ttf in Resources`);
      expect(infoPlist).toContain(`<string>${fontName}.ttf</string>`);
    },
  );

  test.each(LANGUAGES)(
    "each permission text has a translation in %s",
    (language) => {
      const translations = readText(
        `ios/Topbunk/${language}.lproj/InfoPlist.strings`,
      );

      expect(listMatches(translations, /^"(\w+)" = "[^"]+";$/gm)).toEqual(
        listMatches(infoPlist, /<key>(\w+UsageDescription)</g),
      );
    },
  );

  test("each source and resource file of the Xcode project exists", () => {
    const paths = listMatches(
      xcodeProject,
      /path = "?((?:Topbunk|\.\.\/src)\/[^";]+)/g,
    );

    expect(paths).toContain("Topbunk/AppDelegate.swift");
    expect(paths.filter((path) => !fs.existsSync(`ios/${path}`))).toEqual([]);
  });
});
