import type { NetworkState } from 'expo-network';
import { expect, test } from 'vitest';
import { onlyChanges } from './network-changes';

const MOBILE = { type: 'CELLULAR', isConnected: true, isInternetReachable: true };
const NONE = { type: 'NONE', isConnected: false, isInternetReachable: false };
const HOTEL = { type: 'WIFI', isConnected: true, isInternetReachable: false };

test('a network that is reported again is no news, but losing it, another one and getting through are', () => {
  const heard: boolean[] = [];
  const report = onlyChanges((connected) => heard.push(connected));
  for (const state of [
    MOBILE,
    MOBILE,
    MOBILE,
    NONE,
    HOTEL,
    HOTEL,
    { ...HOTEL, isInternetReachable: true },
    MOBILE,
  ]) {
    report({ ...state } as NetworkState);
  }
  expect(heard).toEqual([true, false, true, true, true]);
});
