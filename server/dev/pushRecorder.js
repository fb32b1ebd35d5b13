/** Returns a `createPushSender` whose sender appends each message to `messages` before the wrapped sender delivers it. */
export function recordPushMessages(createPushSender, messages) {
  return (realtime) => {
    const pushSender = createPushSender(realtime);

    return {
      send(token, title, body, data) {
        messages.push({ token, title, body, data });
        return pushSender.send(token, title, body, data);
      },
    };
  };
}
