/** Returns the `body` of a multipart endpoint. `fields.file` is the `file` that a device picker returned. */
export function createMultipartBody(fields) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) {
      body.append(name, value);
    }
  }
  return body;
}
