import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '~/components/Icon';
import { IconButton } from '~/components/IconButton';

import { InputBox } from './InputBox';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  trailing?: ReactNode;
}

export function SearchField({
  label,
  value,
  onChangeText,
  onSubmit,
  trailing,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      maxLength={MAX_QUERY_LENGTH}
      autoCorrect={false}
      enterKeyHint="search"
      onChangeText={onChangeText}
      onSubmitEditing={() => onSubmit()}
      leading={<Icon name="search-outline" size={20} color="textMuted" />}
      trailing={
        <>
          {value !== '' && (
            <IconButton
              icon="close-circle"
              color="textMuted"
              label={t('common.clearSearch')}
              onPress={() => onChangeText('')}
            />
          )}
          {trailing}
        </>
      }
    />
  );
}
