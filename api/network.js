import NetInfo from '@react-native-community/netinfo';

export const network = {
  // Both fields are null until NetInfo has an answer, which counts as online.
  subscribe: (onChange) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      onChange(isConnected !== false && isInternetReachable !== false),
    ),
};
