import { createContext, type ReactNode } from 'react';

export const MAX_FONT_SCALE = 2;
const MAX_BAR_FONT_SCALE = 1.25;

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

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
