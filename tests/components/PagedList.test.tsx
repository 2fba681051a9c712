import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { PagedList } from '~/components/PagedList';
import { Text } from '~/components/Text';
import type { PagedResource } from '~/hooks/resource';
import '~/i18n';

const error = { code: 'server_error', status: 500 } as const;
const Tab = createBottomTabNavigator();

function TabScreen({ children }: PropsWithChildren) {
  return (
    <NavigationContainer>
      <Tab.Navigator tabBar={() => null} screenOptions={{ headerShown: false }}>
        <Tab.Screen name="List">{() => children}</Tab.Screen>
      </Tab.Navigator>
    </NavigationContainer>
  );
}

function renderList(overrides: Partial<PagedResource<string>>) {
  const resource = {
    data: undefined,
    error: null,
    isLoading: false,
    isRefreshing: false,
    isOffline: false,
    lastUpdatedAt: Date.parse('2020-01-05T09:41:00+08:00'),
    hasNextPage: false,
    isLoadingNextPage: false,
    refresh: jest.fn(),
    loadNextPage: jest.fn(),
    ...overrides,
  };
  render(
    <PagedList
      resource={resource}
      keyExtractor={(item) => item}
      renderItem={({ item }) => <Text>{item}</Text>}
      errorTitle="Load failed"
      emptyState={<Text>No rows</Text>}
    />,
    { wrapper: TabScreen },
  );
  return resource;
}

test('shows a skeleton while loading', () => {
  renderList({ isLoading: true });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test.each([
  [{ data: [] }, 'No rows'],
  [{ error }, 'Load failed'],
  [{ isOffline: true }, 'Load failed'],
  [{ data: ['Row'], isOffline: true }, 'Offline. Last updated 5 Jan 2020, 9:41 am'],
  [{ data: ['Row'], error }, 'Couldn’t refresh. Tap to try again.'],
  [{ data: ['Row'], error }, 'Row'],
])('for %j shows %p', (state, expectedText) => {
  renderList(state);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [{ hasNextPage: true }, 1],
  [{ hasNextPage: false }, 0],
  [{ hasNextPage: true, error }, 0],
])('for %j loads %i more pages at the end of the list', (state, expectedCallCount) => {
  const { loadNextPage } = renderList({ data: ['Row'], ...state });

  fireEvent(screen.getByText('Row'), 'endReached');

  expect(loadNextPage).toHaveBeenCalledTimes(expectedCallCount);
});

test('retries a failed page from the footer', () => {
  const { loadNextPage } = renderList({ data: ['Row'], hasNextPage: true, error });

  fireEvent.press(screen.getByRole('button', { name: 'Load more' }));

  expect(loadNextPage).toHaveBeenCalledTimes(1);
});
