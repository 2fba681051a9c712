import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface RadioRowProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
  leading?: ReactNode;
}

export function RadioRow({ label, isChecked, onPress, leading }: RadioRowProps): ReactNode {
  return (
    <ListRow
      role="radio"
      title={label}
      isChecked={isChecked}
      onPress={onPress}
      leading={leading}
      trailing={
        isChecked ? (
          <Icon name="radio-button-on" />
        ) : (
          <Icon name="radio-button-off" color="textMuted" />
        )
      }
    />
  );
}
