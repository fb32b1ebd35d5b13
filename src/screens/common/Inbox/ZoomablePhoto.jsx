import { useState } from "react";
import { Image, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useZoomGestureCore } from "react-native-zoom-reanimated";

const ZOOM_OPTIONS = { maxScale: 6, doubleTapConfig: { defaultScale: 3 } };
const MAX_TAP_DISTANCE = 25;

function fitSize({ width, height }, bounds) {
  const scale = Math.min(bounds.width / width, bounds.height / height);
  return { width: width * scale, height: height * scale };
}

/** The library's own pinch activates before its focal point is known, so Android would zoom at the first finger. */
function buildGesture(zoom) {
  return Gesture.Simultaneous(
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(MAX_TAP_DISTANCE)
      .onEnd(zoom.handleTapEnd),
    Gesture.Pan()
      .maxPointers(1)
      .onStart(zoom.handlePanStart)
      .onUpdate(zoom.handlePanUpdate)
      .onEnd(zoom.handlePanEnd),
    Gesture.Pinch()
      .onStart(zoom.handlePinchStart)
      .onUpdate(zoom.handlePinchUpdate)
      .onEnd(zoom.handlePinchEnd),
  );
}

/** Fills the window. Panning stops at the photo's edges. */
const ZoomablePhoto = ({ uri, label }) => {
  const { width, height } = useWindowDimensions();
  const windowSize = { width, height };
  const [photoSize, setPhotoSize] = useState(null);
  const zoom = useZoomGestureCore(ZOOM_OPTIONS);

  return (
    <GestureDetector gesture={buildGesture(zoom)}>
      <View
        collapsable={false}
        onLayout={zoom.onLayout}
        style={[styles.viewport, styles.centered]}
      >
        <Animated.View
          onLayout={zoom.onLayoutContent}
          style={[
            styles.centered,
            fitSize(photoSize ?? windowSize, windowSize),
            zoom.contentContainerAnimatedStyle,
          ]}
        >
          <Image
            accessible
            aria-label={label}
            role="img"
            source={{ uri }}
            resizeMode="contain"
            onLoad={({ nativeEvent }) => setPhotoSize(nativeEvent.source)}
            // iOS decodes an image to cover its layout size, so the fitted size would lose detail.
            style={windowSize}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
  centered: { alignItems: "center", justifyContent: "center" },
});

export default ZoomablePhoto;
