import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

const KEY = 'device-id.v1';
let loading = null;

async function readOrMake() {
  const id = (await AsyncStorage.getItem(KEY)) ?? randomUUID();
  await AsyncStorage.setItem(KEY, id);
  return id;
}

/** A random id of this installation, which tells whose library holds a photo. */
export function loadDeviceId() {
  loading ??= readOrMake().catch((error) => {
    loading = null;
    throw error;
  });
  return loading;
}
