import type { Coordinates } from '@shiftlark/core/attendance/types';
import { frameMap } from '@shiftlark/core/geo/projection';
import { useId, type ReactElement } from 'react';
import { formatMetres } from '../format';

const VIEW = { width: 432, height: 230, padding: 30 };
const MARK_FILLS = { good: 'fill-good', warn: 'fill-warn' };

export interface MapMark extends Coordinates {
  id: string;
  label: string;
  tone: keyof typeof MARK_FILLS;
  /** A clock-in and a clock-out are often on one spot, so their labels go to opposite sides. */
  labelSide: 'left' | 'right';
}

interface SiteMapProps {
  site: Coordinates & { radiusM: number };
  route?: readonly Coordinates[];
  marks?: readonly MapMark[];
}

/** A site's circle, and a route around it, to scale on a plain grid: map tiles would need a hosted service. */
export function SiteMap({ site, route = [], marks = [] }: SiteMapProps): ReactElement {
  const gridId = useId();
  const frame = frameMap([site, ...route, ...marks], VIEW);
  const centre = frame.toPixel(site);
  const step = frame.scale.pixels;
  const line = route
    .map((point) => frame.toPixel(point))
    .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`);
  return (
    <svg
      role="img"
      aria-label={`Map of the ${formatMetres(site.radiusM)} around the site${route.length > 0 ? ', with the recorded route' : ''}`}
      viewBox={`0 0 ${VIEW.width} ${VIEW.height}`}
      className="w-full rounded-xl border bg-page text-xs"
    >
      <pattern id={gridId} x={centre.x} y={centre.y} width={step} height={step} patternUnits="userSpaceOnUse">
        <path d={`M${step} 0H0V${step}`} fill="none" className="stroke-outline/40" />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${gridId})`} />
      <circle
        cx={centre.x}
        cy={centre.y}
        r={site.radiusM * frame.pixelsPerM}
        strokeWidth={1.5}
        className="fill-brand-fill/15 stroke-brand-text"
      />
      <polyline
        points={line.join(' ')}
        fill="none"
        strokeWidth={1.5}
        strokeLinejoin="round"
        strokeLinecap="round"
        className="stroke-label/70"
      />
      {marks.length === 0 && (
        <g transform={`translate(${centre.x} ${centre.y})`}>
          <path
            d="M0 0C-3-6-9-10-9-16a9 9 0 0 1 18 0C9-10 3-6 0 0Z"
            strokeWidth={1.5}
            className="fill-brand-text stroke-card"
          />
          <circle cy={-16} r={3} className="fill-card" />
        </g>
      )}
      {marks.map((mark) => {
        const { x, y } = frame.toPixel(mark);
        const toLeft = mark.labelSide === 'left';
        return (
          <g key={mark.id} transform={`translate(${x} ${y})`}>
            <circle r={6} strokeWidth={2} className={`stroke-on-fill ${MARK_FILLS[mark.tone]}`} />
            <text
              x={toLeft ? -9 : 9}
              y={4}
              textAnchor={toLeft ? 'end' : 'start'}
              paintOrder="stroke"
              strokeWidth={7}
              strokeLinejoin="round"
              className="fill-text stroke-page font-semibold"
            >
              {mark.label}
            </text>
          </g>
        );
      })}
      <g transform={`translate(12 ${VIEW.height - 12})`}>
        <path d={`M0 -5V0H${step}V-5`} fill="none" strokeWidth={1.5} className="stroke-secondary" />
        <text x={6} y={-6} className="fill-secondary">
          {frame.scale.label}
        </text>
      </g>
      <g transform={`translate(${VIEW.width - 18} 12)`} className="fill-secondary">
        <path d="M0 0l5 12-5-3-5 3Z" />
        <text y={26} textAnchor="middle">
          N
        </text>
      </g>
    </svg>
  );
}
