import type { ReactNode } from 'react';

import { Text } from '~/components/Text';
import type { ColorName } from '~/theme';
import { formatAmount } from '~/utils/amount';

interface HeadlineAmountProps {
  amountSen: number;
  color?: ColorName;
}

/** The longest amount that fits a card on a 320 pt screen at the display size. */
const MAX_DISPLAY_LENGTH = 'RM99,999.99'.length;

export function HeadlineAmount({ amountSen, color }: HeadlineAmountProps): ReactNode {
  const amount = formatAmount(amountSen);
  return (
    <Text variant={amount.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'} color={color}>
      {amount}
    </Text>
  );
}
