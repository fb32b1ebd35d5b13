import { expect, test } from "vitest";
import { maskOffensiveWords } from "../../src/modules/threads/wordFilter.js";

test.each([
  ["What the FUCK!", "What the ****!"],
  ["sh1t happens", "**** happens"],
  ["😀 mierda 😀", "😀 ****** 😀"],
  ["quel enculé", "quel ******"],
  ["du Arschloch", "du *********"],
  ["que merda", "que *****"],
])("masks %j", (text, expectedText) => {
  expect(maskOffensiveWords(text)).toBe(expectedText);
});

test.each([
  "Cumbia night for Ana's cumpleaños",
  "Je suis en retard",
  "Un café negro y una computadora",
  "Die Decke ist dick",
  "Shiitake and cocktails in Scunthorpe",
  "Dorm 4 costs $15",
])("keeps %j", (text) => {
  expect(maskOffensiveWords(text)).toBe(text);
});
