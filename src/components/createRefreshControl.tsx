import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import type { Resource } from '~/hooks/resource';
import { colors } from '~/theme';

// Not a component: a scroll view clones this element and passes it children on Android.
export function createRefreshControl(
  resource: Pick<Resource<unknown>, 'isRefreshing' | 'refresh'>,
): ReactElement<RefreshControlProps> {
  return (
    <RefreshControl
      refreshing={resource.isRefreshing}
      onRefresh={resource.refresh}
      tintColor={colors.brand}
      colors={[colors.brand]}
    />
  );
}
