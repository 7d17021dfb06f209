import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { failureOf } from './failure';
import { serverUrl } from './serverUrl';

// Online means that our server answers. By default NetInfo would ask Google.
NetInfo.configure({
  reachabilityUrl: `${serverUrl}/health`,
  reachabilityMethod: 'GET',
  reachabilityTest: async (response) => response.ok,
  useNativeReachability: false,
  shouldFetchWiFiSSID: false,
});

onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Null means that a check is under way.
    if (isConnected === false) setOnline(false);
    else if (isInternetReachable !== null) setOnline(isInternetReachable);
  }),
);

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => subscription.remove();
});

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error) {
      if (failureOf(error) === 'offline') void NetInfo.refresh();
    },
  }),
  defaultOptions: {
    // Fail at once and say why, instead of waiting in silence. What failed is fetched again on reconnecting.
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, staleTime: 60_000 },
    mutations: { networkMode: 'always' },
  },
});

const onConnectionChange = (listener: () => void) => onlineManager.subscribe(listener);

export const isOnline = (): boolean => onlineManager.isOnline();

export const useIsOnline = (): boolean => useSyncExternalStore(onConnectionChange, isOnline);
