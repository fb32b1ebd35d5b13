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
