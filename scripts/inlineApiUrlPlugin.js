function readApiUrl() {
  const value = process.env.TOPBUNK_API_URL;
  const url = URL.parse(value);
  // Only an origin is valid: Socket.IO would read a path as a namespace.
  if (url?.protocol !== "https:" || url.href !== `${url.origin}/`) {
    throw new Error(
      `A release bundle needs TOPBUNK_API_URL to be an https origin, such as https://api.example.com. Received ${JSON.stringify(value)}.`,
    );
  }
  return url.origin;
}

/** A Babel plugin that replaces `process.env.TOPBUNK_API_URL` with its value, and throws when that is invalid. */
module.exports = ({ types }) => ({
  name: "inline-api-url",
  visitor: {
    MemberExpression(path) {
      if (path.matchesPattern("process.env.TOPBUNK_API_URL")) {
        path.replaceWith(types.stringLiteral(readApiUrl()));
      }
    },
  },
});
