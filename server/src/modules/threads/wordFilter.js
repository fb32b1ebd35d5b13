import {
  assignIncrementingIds,
  asteriskCensorStrategy,
  parseRawPattern,
  RegExpMatcher,
  resolveConfusablesTransformer,
  remapCharactersTransformer,
  TextCensor,
  toAsciiLowerCaseTransformer,
} from "obscenity";

// "|" is a word boundary. The library's English preset is not used, because it matches
// ordinary words of the other languages: "cumbia", "en retard", "café negro", "dick".
const PATTERNS_BY_LANGUAGE = {
  en: [
    "fuck",
    "|shit[s]|",
    "|bullshit|",
    "|bitch[e][s]|",
    "|cunt[s]|",
    "|asshole",
    "|arsehole",
    "|dickhead",
    "|whore[s]|",
    "|slut[s]|",
    "|wanker",
    "|faggot",
    "|nigger",
    "|nigga[s]|",
    "|tranny|",
  ],
  es: [
    "|puta[s]|",
    "|puto[s]|",
    "|mierda|",
    "|gilipollas|",
    "|pendejo[s]|",
    "|maricon",
    "|sudaca[s]|",
  ],
  pt: ["|caralho|", "|merda|", "|buceta|", "|arrombado[s]|", "|viado[s]|"],
  fr: [
    "|putain|",
    "|pute[s]|",
    "|connard",
    "|connasse",
    "|salope[s]|",
    "|encule",
    "|bougnoul",
  ],
  de: [
    "|arschloch",
    "|fotze",
    "|hurensohn",
    "|wichser",
    "|schlampe[n]|",
    "|schwuchtel",
    "|fick[e][n]|",
  ],
};

const matcher = new RegExpMatcher({
  blacklistedTerms: assignIncrementingIds(
    Object.values(PATTERNS_BY_LANGUAGE).flat().map(parseRawPattern),
  ),
  blacklistMatcherTransformers: [
    resolveConfusablesTransformer(),
    toAsciiLowerCaseTransformer(),
    remapCharactersTransformer({ a: "@4", e: "3", i: "1", o: "0", s: "$5" }),
  ],
});
const censor = new TextCensor().setStrategy(asteriskCensorStrategy());

export function maskOffensiveWords(text) {
  return censor.applyTo(text, matcher.getAllMatches(text));
}
