// The preview's map: true positions and distances over a drawn town. It pans but does not zoom.
import { Touchable } from "@/components/themed/Touchable";
import { getLongitudeScale, KM_PER_LATITUDE_DEGREE } from "@/domain/areaCell";
import { createContext, useContext, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { buildStreetPattern } from "./streetPattern";

const MAX_SPAN_KM = 12;

const ProjectionContext = createContext(null);

export const isMapAvailable = true;

export function MapCanvas({ center, spanKm, ...props }) {
  // A new key discards the panning when the app moves the map.
  const key = `${center.latitude},${center.longitude},${spanKm}`;
  return (
    <PannableMap key={key} center={center} spanKm={Math.min(spanKm, MAX_SPAN_KM)} {...props} />
  );
}

function PannableMap({ center, spanKm, onViewChange, children }) {
  const scheme = useTheme().dark ? "dark" : "light";
  const [shorterSide, setShorterSide] = useState(1);
  const [offset, setOffset] = useState({ x: 0, y: 0 });
  const projection = createProjection(center, shorterSide / spanKm);

  const reportView = useEffectEvent(({ x, y }) => {
    onViewChange?.({ center: projection.toCoordinate({ x: -x, y: -y }), spanKm });
  });
  useEffect(() => reportView(offset), [offset]);

  function handlePointerMove({ buttons, movementX, movementY }) {
    if (buttons) {
      setOffset(({ x, y }) => ({ x: x + movementX, y: y + movementY }));
    }
  }

  function handleLayout({ nativeEvent: { layout } }) {
    setShorterSide(Math.max(1, Math.min(layout.width, layout.height)));
  }

  const left = `calc(50% + ${offset.x}px)`;
  const top = `calc(50% + ${offset.y}px)`;
  const background = {
    backgroundImage: buildStreetPattern(scheme),
    backgroundPosition: `${left} ${top}`,
  };
  return (
    <View onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      <div data-testid="map" onPointerMove={handlePointerMove} style={{ ...CANVAS, ...background }}>
        <div style={{ position: "absolute", left, top }}>
          <ProjectionContext value={projection}>{children}</ProjectionContext>
        </div>
      </div>
    </View>
  );
}

export function MapMarker({ coordinate, label, zIndex, onPress, children }) {
  const { x, y } = useContext(ProjectionContext).toPoint(coordinate);
  return (
    <div style={{ ...CENTERED, left: x, top: y, zIndex }}>
      {onPress ? (
        <Touchable label={label} onPress={onPress}>
          {children}
        </Touchable>
      ) : (
        children
      )}
    </div>
  );
}

export function MapCircle({ center, radiusKm, strokeColor, fillColor }) {
  const { toPoint, pixelsPerKm } = useContext(ProjectionContext);
  const { x, y } = toPoint(center);
  const circle = {
    padding: radiusKm * pixelsPerKm,
    borderRadius: "50%",
    border: `1.5px solid ${strokeColor}`,
    background: fillColor,
  };
  return <div style={{ ...CENTERED, ...circle, left: x, top: y }} />;
}

/** Converts between coordinates and pixel offsets from `center`. */
function createProjection(center, pixelsPerKm) {
  const yScale = -pixelsPerKm * KM_PER_LATITUDE_DEGREE;
  const xScale = -yScale * getLongitudeScale(center.latitude);
  return {
    pixelsPerKm,
    toPoint: ({ latitude, longitude }) => ({
      x: (((longitude - center.longitude + 540) % 360) - 180) * xScale,
      y: (latitude - center.latitude) * yScale,
    }),
    toCoordinate: ({ x, y }) => ({
      latitude: center.latitude + y / yScale,
      longitude: center.longitude + x / xScale,
    }),
  };
}

const CANVAS = {
  position: "absolute",
  inset: 0,
  overflow: "hidden",
  cursor: "grab",
  touchAction: "none",
  userSelect: "none",
};
const CENTERED = { position: "absolute", width: "max-content", transform: "translate(-50%, -50%)" };
