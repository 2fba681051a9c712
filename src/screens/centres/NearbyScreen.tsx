import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CentreFilterBar, type CentreFilters } from '~/components/centres/CentreFilterBar';
import { CentreList } from '~/components/centres/CentreList';
import { LocationState } from '~/components/centres/LocationState';
import { FontScaleLimit } from '~/components/FontScaleLimit';
import { SearchField } from '~/components/form/SearchField';
import { IconButton } from '~/components/IconButton';
import { Screen } from '~/components/Screen';
import { ScreenHeader } from '~/components/ScreenHeader';
import { useDeviceLocation } from '~/hooks/centres/useDeviceLocation';
import { useSearchInput } from '~/hooks/centres/useSearchInput';
import { spacing } from '~/theme';

export function NearbyScreen(): ReactNode {
  const { t } = useTranslation();
  const { location, requestLocation } = useDeviceLocation();
  const { text, query, changeText, submitQuery } = useSearchInput();
  const [filters, setFilters] = useState<CentreFilters>({});

  function switchToDeviceLocation() {
    Keyboard.dismiss();
    changeText('');
    requestLocation();
  }

  function renderResults(): ReactNode {
    const listProps = { filters, onClearFilters: () => setFilters({}) };
    if (query !== '') return <CentreList origin={{ q: query }} {...listProps} />;
    if (location.status === 'found')
      return <CentreList origin={location.coordinates} {...listProps} />;
    return <LocationState status={location.status} onRequestLocation={requestLocation} />;
  }

  return (
    <Screen>
      <ScreenHeader title={t('centres.title')} />
      <View style={styles.controls}>
        <FontScaleLimit>
          <SearchField
            label={t('centres.search')}
            value={text}
            onChangeText={changeText}
            onSubmit={submitQuery}
            trailing={
              <IconButton
                icon="locate-outline"
                label={t('centres.useLocation')}
                onPress={switchToDeviceLocation}
              />
            }
          />
          <CentreFilterBar filters={filters} onChange={setFilters} />
        </FontScaleLimit>
      </View>
      {renderResults()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
