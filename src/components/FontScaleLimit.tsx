import { createContext, type ReactNode, useContext } from 'react';

import type { TextVariant } from '~/theme';

export const MAX_FONT_SCALE = 2;
const MAX_BAR_FONT_SCALE = 1.25;

// Text that is already large scales less, so that an amount still fits on one line.
const MAX_VARIANT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.15, title: 1.5 };

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

export function useMaxFontScale(variant: TextVariant): number {
  return Math.min(useContext(MaxFontScaleContext), MAX_VARIANT_SCALES[variant] ?? MAX_FONT_SCALE);
}

interface FontScaleLimitProps {
  maxScale?: number;
  children: ReactNode;
}

/** Wraps a bar that does not scroll. At the full scale, bars leave no room for the content. */
export function FontScaleLimit({
  maxScale = MAX_BAR_FONT_SCALE,
  children,
}: FontScaleLimitProps): ReactNode {
  return <MaxFontScaleContext value={maxScale}>{children}</MaxFontScaleContext>;
}
