import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/Button';

export function NewClaimButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('claims.newClaim')}
      icon="add"
      onPress={() => navigation.navigate('ClaimForm')}
    />
  );
}
