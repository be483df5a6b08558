import AsyncStorage from '@react-native-async-storage/async-storage';

/** Returns every key and value in AsyncStorage as one string. */
export async function readStorage() {
  return JSON.stringify(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()));
}
