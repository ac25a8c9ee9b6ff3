import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, Polyline, type LatLng, type Region } from 'react-native-maps';
import type { Coordinates } from '@shiftlark/core/attendance/types';
import { regionAround } from '@shiftlark/core/geo/projection';
import { FIXED_COLORS } from '@shiftlark/core/theme/tokens';
import type { MapProps } from '../../app/device';

const { info, plate } = FIXED_COLORS.light;
const FAINT = '26';
/** A full-screen map has controls floating over its edges. */
const MARGIN = { small: 1.3, full: 1.8 };

const latLngOf = ({ lat, lng }: Coordinates): LatLng => ({ latitude: lat, longitude: lng });

export function StreetMap({
  site,
  position,
  route = [],
  color,
  dark,
  interactive,
  frameKey,
}: MapProps): ReactElement {
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const scheme = dark ? 'dark' : 'light';
  const margin = interactive ? MARGIN.full : MARGIN.small;
  const { centre, latSpan, lngSpan } = regionAround([site, ...route, position ?? site]);
  const region: Region = {
    ...latLngOf(centre),
    latitudeDelta: Math.min(latSpan * margin, 180),
    longitudeDelta: Math.min(lngSpan * margin, 360),
  };

  // Not on every fix, which would snatch the map from a worker who is moving it.
  const frame = useEffectEvent(() => map.current?.animateToRegion(region));
  const [hasPosition, hasRoute] = [Boolean(position), route.length > 0];
  useEffect(() => {
    if (ready) frame();
  }, [ready, frameKey, hasPosition, hasRoute, site.lat, site.lng, site.radiusM]);

  return (
    <MapView
      // Android takes the scheme only as the map is made.
      key={scheme}
      ref={map}
      style={StyleSheet.absoluteFill}
      pointerEvents={interactive ? 'auto' : 'none'}
      initialRegion={region}
      userInterfaceStyle={scheme}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setReady(true)}
    >
      <Circle
        center={latLngOf(site)}
        radius={site.radiusM}
        strokeColor={color}
        strokeWidth={2}
        fillColor={color + FAINT}
      />
      {route.length > 1 && <Polyline coordinates={route.map(latLngOf)} strokeColor={info} strokeWidth={4} />}
      <Marker coordinate={latLngOf(site)} title={site.name} pinColor={color} />
      {position && (
        <Circle
          center={latLngOf(position)}
          radius={Math.max(position.accuracyM ?? 0, 0)}
          strokeColor="transparent"
          fillColor={info + FAINT}
        />
      )}
      {position && (
        <Marker coordinate={latLngOf(position)} anchor={{ x: 0.5, y: 0.5 }}>
          <View style={styles.dot} />
        </Marker>
      )}
    </MapView>
  );
}

const styles = StyleSheet.create({
  dot: { width: 20, height: 20, borderRadius: 10, borderWidth: 3, borderColor: plate, backgroundColor: info },
});
