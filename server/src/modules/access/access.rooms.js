import {
  getHostelRoom,
  getPushTokenRoom,
  getStaffRoom,
  getStayRoom,
} from "../../realtime/rooms.js";
import { listActiveStays } from "./access.rules.js";

export function listRooms(context, caller) {
  return [
    ...caller.memberships.flatMap(({ hostelId }) => [
      getHostelRoom(hostelId),
      getStaffRoom(hostelId),
    ]),
    ...listActiveStays(caller).map((stay) => getHostelRoom(stay.hostelId)),
    ...caller.stays.map((stay) => getStayRoom(stay.id)),
    ...(caller.pushToken ? [getPushTokenRoom(caller.pushToken)] : []),
  ];
}
