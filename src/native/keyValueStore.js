import AsyncStorage from '@react-native-async-storage/async-storage';

/** Strings by key. `getItem` resolves with null for a missing key. */
export const keyValueStore = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: key => AsyncStorage.removeItem(key),
};
