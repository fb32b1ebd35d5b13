import { useEffect, useRef, useState } from "react";
import { getDistanceMeters, getPosition } from "@utils/positions";

// A guest who is further away has not arrived yet, and their position would show no tips.
const MAX_GUEST_DISTANCE_METERS = 5000;

/** Returns MapView's `target` and its setter. It starts at the hostel, then follows the selection and the guest's first position. */
export function useMapTarget({ hostel, selection, guestPosition }) {
  const [target, setTarget] = useState(() => getPosition(selection ?? hostel));
  const hasMovedRef = useRef(false);
  const { lat, lng } = selection ?? {};
  const isGuestNearby =
    guestPosition !== null &&
    getDistanceMeters(hostel, guestPosition) <= MAX_GUEST_DISTANCE_METERS;

  useEffect(() => {
    if (lat !== undefined) {
      hasMovedRef.current = true;
      setTarget({ lat, lng });
    }
  }, [lat, lng]);

  useEffect(() => {
    if (isGuestNearby && !hasMovedRef.current) {
      hasMovedRef.current = true;
      setTarget(guestPosition);
    }
  }, [guestPosition, isGuestNearby]);

  // The copy makes the map return to a position that it has since been dragged away from.
  const moveTo = (position, zoom) =>
    setTarget({ ...getPosition(position), zoom });

  return { target, moveTo };
}
