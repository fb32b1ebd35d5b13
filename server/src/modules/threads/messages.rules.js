/** Only staff receive the text of a hidden message, so that they can restore it. */
export function redactMessage(message, { isStaff }) {
  return message.status === "hidden" && !isStaff
    ? { ...message, text: null, activityId: null }
    : message;
}

const MAX_PREVIEW_CHARACTERS = 140;

/** Shortens `text` for a notification without splitting a surrogate pair. */
export function getTextPreview(text) {
  const characters = [...text];
  return characters.length > MAX_PREVIEW_CHARACTERS
    ? `${characters.slice(0, MAX_PREVIEW_CHARACTERS).join("")}…`
    : text;
}
