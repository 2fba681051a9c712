import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { type ColorName, colors } from '~/theme';

const RECEIPT_PATH =
  'M28 4H72A16 16 0 0 1 88 20V90Q88 96 82.6 93.3L69 86.5L52.7 94.7Q50 96 47.3 94.7L31 86.5L17.4 93.3Q12 96 12 90V20A16 16 0 0 1 28 4Z';
const CROSS_PATH =
  'M47 22A5 5 0 0 0 42 27V37H32A5 5 0 0 0 27 42V48A5 5 0 0 0 32 53H42V63A5 5 0 0 0 47 68H53A5 5 0 0 0 58 63V53H68A5 5 0 0 0 73 48V42A5 5 0 0 0 68 37H58V27A5 5 0 0 0 53 22Z';

export function Logo({ size, color = 'brand' }: { size: number; color?: ColorName }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path d={RECEIPT_PATH + CROSS_PATH} fill={colors[color]} fillRule="evenodd" />
    </Svg>
  );
}
