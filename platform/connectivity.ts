import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '@/lib/dependencies';

// The reachability probe calls a third-party host, and its answer may be null.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
