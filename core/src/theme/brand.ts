import { BLACK, contrast, isHex, mix, WHITE, type Hex } from './color';
import { FIXED_COLORS, type Scheme } from './tokens';

export const DEFAULT_BRAND_COLOR: Hex = '#2563EB';

const TEXT_CONTRAST = 4.5;
const SHAPE_CONTRAST = 3;
const STEPS = 50;
const TINT_SHARE: Record<Scheme, number> = { light: 0.12, dark: 0.2 };

export interface BrandColors {
  brandFill: Hex;
  onBrand: Hex;
  /** The 2 dp edge of a filled shape. It differs from the fill only where the fill would vanish into the page. */
  brandEdge: Hex;
  brandTint: Hex;
  brandText: Hex;
}

/** Darkens (light scheme) or lightens (dark scheme) the colour 2% at a time, no further than it must. */
function firstLegibleStep(color: Hex, scheme: Scheme, isLegible: (step: Hex) => boolean): Hex {
  const extreme = scheme === 'light' ? BLACK : WHITE;
  for (let step = 0; step < STEPS; step += 1) {
    const candidate = mix(color, extreme, step / STEPS);
    if (isLegible(candidate)) return candidate;
  }
  return extreme;
}

function inkOn(fill: Hex): Hex {
  return contrast(WHITE, fill) >= TEXT_CONTRAST ? WHITE : FIXED_COLORS.light.text;
}

/** An employer may choose any colour, so it is never painted raw: these stay legible whatever it is. */
export function brandColors(chosen: string | null | undefined, scheme: Scheme): BrandColors {
  const color = isHex(chosen) ? chosen : DEFAULT_BRAND_COLOR;
  const { page, card } = FIXED_COLORS[scheme];
  const brandFill = firstLegibleStep(
    color,
    scheme,
    (fill) =>
      contrast(inkOn(fill), fill) >= TEXT_CONTRAST &&
      (scheme === 'light' || contrast(fill, card) >= SHAPE_CONTRAST),
  );
  const brandTint = mix(card, brandFill, TINT_SHARE[scheme]);
  const brandText = firstLegibleStep(color, scheme, (ink) =>
    [page, card, brandTint].every((ground) => contrast(ink, ground) >= TEXT_CONTRAST),
  );
  const brandEdge = contrast(brandFill, page) < SHAPE_CONTRAST ? brandText : brandFill;
  return { brandFill, onBrand: inkOn(brandFill), brandEdge, brandTint, brandText };
}
