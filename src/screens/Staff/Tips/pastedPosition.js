const NUMBER = String.raw`(-?\d+\.\d+)`;

// Each names a place. Google's "@lat,lng" and Apple's "sll" are only the centre of the view.
const LINK_PATTERNS = [
  // A Google Maps link lists earlier places before the selected one.
  `.*!3d${NUMBER}!4d${NUMBER}`,
  // Other services put the longitude first in these parameters.
  `(?:google|apple)[.].*[?&](?:coordinate|ll|q|query)=${NUMBER}(?:,|%2C)${NUMBER}`,
  `[?&]mlat=${NUMBER}&mlon=${NUMBER}`,
  `geo:${NUMBER},${NUMBER}`,
].map((source) => new RegExp(source, "i"));

const DECIMAL = String.raw`\d+[.,]\d+`;
// "-9.1396", "9,1396° W" or 9°08'22.6"W
const ANGLE = String.raw`((?:-?${DECIMAL}°?|\d+°\s?\d+['′]\s?[\d.,]+["″])\s?[NSEWLO]?)`;
const COORDINATES_PATTERN = new RegExp(
  String.raw`^\(?${ANGLE}[\s,;]+${ANGLE}\)?$`,
);

// Elsewhere, "O" is east, as in the German "Ost".
const LANGUAGES_WITH_O_FOR_WEST = ["es", "pt", "fr"];

function parseAngle(text, language) {
  const [degrees, minutes = 0, seconds = 0] = text
    .replace(",", ".")
    .match(/[\d.]+/g)
    .map(Number);
  const isNegative =
    /^-|[SW]$/.test(text) ||
    (text.endsWith("O") && LANGUAGES_WITH_O_FOR_WEST.includes(language));

  return (isNegative ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

/** Returns the position in coordinates or a link copied from a maps app, or null. A short link holds none. */
export function parsePastedPosition(text, language) {
  const normalizedText = text.trim().replace(/−/g, "-");
  const match = [COORDINATES_PATTERN, ...LINK_PATTERNS]
    .map((pattern) => normalizedText.match(pattern))
    .find(Boolean);
  if (!match) {
    return null;
  }

  const angles = match.slice(1).map((angle) => parseAngle(angle, language));
  const isLongitudeFirst = /[NS]$/.test(match[2]);
  const [lat, lng] = isLongitudeFirst ? angles.reverse() : angles;
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}
