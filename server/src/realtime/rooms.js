/** Every socket of one user. */
export const getUserRoom = (userId) => `user:${userId}`;

/** The sockets of the session that registered `pushToken`. */
export const getPushTokenRoom = (pushToken) => `push:${pushToken}`;

/** Staff, managers and guests with an active stay. */
export const getHostelRoom = (hostelId) => `hostel:${hostelId}`;

/** Staff and managers. */
export const getStaffRoom = (hostelId) => `staff:${hostelId}`;

/** The guest who holds the stay, also after it has ended. */
export const getStayRoom = (stayId) => `stay:${stayId}`;

/** The guest who sent the request, until their access ends. */
export const getRequestRoom = (requestId) => `request:${requestId}`;

/** The activity's members who have an active stay. */
export const getActivityRoom = (activityId) => `activity:${activityId}`;

/** The users who have blocked `userId`. That user's community messages skip this room. */
export const getBlockerRoom = (userId) => `blockers:${userId}`;
