import Supercluster from "supercluster";
import { MAX_ZOOM } from "@components/map/MapView";
import { fromLngLat, toLngLat } from "@utils/positions";

// A pin's diameter and a small gap, in points.
const CLUSTER_RADIUS = 40;
// The height of a pin with its label.
const LABELLED_CLUSTER_RADIUS = 72;
const WORLD_BOUNDS = [-180, -90, 180, 90];
// Supercluster rounds the zoom down, and a movement to zoom 16 can end at 15.999.
const ZOOM_TOLERANCE = 0.1;

/**
 * Groups the tips whose pins would overlap at `zoom`. Returns `{ position, tips, expansionZoom }` for each pin.
 * `expansionZoom` is the zoom at which a group splits, or null when no zoom splits it.
 */
export function clusterTips(tips, zoom, { hasLabels = false } = {}) {
  const index = new Supercluster({
    radius: hasLabels ? LABELLED_CLUSTER_RADIUS : CLUSTER_RADIUS,
    maxZoom: MAX_ZOOM,
  }).load(
    tips.map((tip) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: toLngLat(tip.position) },
      properties: { tip },
    })),
  );

  function parseFeature({ geometry, properties }) {
    const { tip, cluster_id: clusterId } = properties;
    if (tip) {
      return { position: tip.position, tips: [tip], expansionZoom: null };
    }

    const expansionZoom = index.getClusterExpansionZoom(clusterId);
    return {
      position: fromLngLat(geometry.coordinates),
      tips: index
        .getLeaves(clusterId, Infinity)
        .map((leaf) => leaf.properties.tip),
      expansionZoom: expansionZoom <= MAX_ZOOM ? expansionZoom : null,
    };
  }

  return index
    .getClusters(WORLD_BOUNDS, zoom + ZOOM_TOLERANCE)
    .map(parseFeature);
}
