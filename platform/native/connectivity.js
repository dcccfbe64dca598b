import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google address to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  // `isConnected` is null while unknown, and sync should try in that case.
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
