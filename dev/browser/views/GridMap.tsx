import { useId, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { frameMap, type MapFeature, type Pixel } from '@shiftlark/core/geo/projection';
import { FIXED_COLORS } from '@shiftlark/core/theme/tokens';
import type { MapProps } from '../../../app/device';

const GROUND = { light: '#E9EFEA', dark: '#172130' };
const PIN = 'M0 0C-3-8-13-15-13-25a13 13 0 1 1 26 0C13-15 3-8 0 0Z';
const FLOATING_CONTROLS_PX = 64;
const NOT_PANNED: Pixel = { x: 0, y: 0 };

interface Size {
  width: number;
  height: number;
}

function Drawing({
  site,
  position,
  route = [],
  color,
  dark,
  interactive,
  width,
  height,
}: MapProps & Size): ReactElement {
  const gridId = useId();
  const [pan, setPan] = useState(NOT_PANNED);
  const scheme = dark ? 'dark' : 'light';
  const colors = FIXED_COLORS[scheme];
  const others: MapFeature[] = position ? [...route, position] : route;
  const top = interactive ? FLOATING_CONTROLS_PX : 0;
  const { toPixel, pixelsPerM, scale } = frameMap([site, ...others], {
    width,
    height: height - top,
    padding: interactive ? 40 : 20,
  });
  const pin = toPixel(site);
  const dot = position && toPixel(position);
  const trail = route
    .map(toPixel)
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');
  const shift = `translate(${pan.x} ${pan.y + top})`;
  const cell = scale.pixels;

  return (
    <svg
      data-testid="site-map"
      aria-hidden
      width={width}
      height={height}
      style={{
        cursor: interactive ? 'grab' : undefined,
        touchAction: interactive ? 'none' : undefined,
        userSelect: 'none',
      }}
      onPointerMove={({ buttons, movementX, movementY }) => {
        if (interactive && buttons === 1) setPan(({ x, y }) => ({ x: x + movementX, y: y + movementY }));
      }}
    >
      <pattern
        id={gridId}
        x={pin.x}
        y={pin.y}
        width={cell}
        height={cell}
        patternUnits="userSpaceOnUse"
        patternTransform={shift}
      >
        <path
          d={`M${cell / 2} 0V${cell}M0 ${cell / 2}H${cell}`}
          stroke={colors.outline}
          strokeOpacity={0.1}
        />
        <path d={`M0.5 0V${cell}M0 0.5H${cell}`} stroke={colors.outline} strokeOpacity={0.24} />
      </pattern>
      <rect width={width} height={height} fill={GROUND[scheme]} />
      <rect width={width} height={height} fill={`url(#${gridId})`} />
      <g transform={shift} strokeLinecap="round" strokeLinejoin="round">
        <circle
          cx={pin.x}
          cy={pin.y}
          r={site.radiusM * pixelsPerM}
          fill={color}
          fillOpacity={0.14}
          stroke={color}
          strokeWidth={2}
        />
        <polyline points={trail} fill="none" stroke={colors.plate} strokeWidth={7} />
        <polyline points={trail} fill="none" stroke={colors.info} strokeWidth={4} />
        <g transform={`translate(${pin.x} ${pin.y})`}>
          <path d={PIN} fill={color} stroke={colors.plate} strokeWidth={2} />
          <circle cy={-25} r={5} fill={colors.plate} />
        </g>
        {dot && (
          <g transform={`translate(${dot.x} ${dot.y})`} fill={colors.info}>
            <circle r={(position.accuracyM ?? 0) * pixelsPerM} fillOpacity={0.18} />
            <circle r={8} stroke={colors.plate} strokeWidth={3} />
          </g>
        )}
      </g>
      <g transform={`translate(14 ${height - (interactive ? 32 : 12)})`}>
        <path d={`M0-5V0H${cell}V-5`} fill="none" stroke={colors.label} strokeWidth={1.5} />
        <text
          x={5}
          y={-6}
          fill={colors.label}
          fontFamily="system-ui, sans-serif"
          fontSize={12}
          fontWeight={600}
        >
          {scale.label}
        </text>
      </g>
    </svg>
  );
}

/** Draws to scale on a grid, since map tiles would need a hosted service. It fills its parent. */
export function GridMap(props: MapProps): ReactElement {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return (
    <View style={StyleSheet.absoluteFill} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {size.width > 0 && <Drawing key={props.frameKey} {...props} width={size.width} height={size.height} />}
    </View>
  );
}
