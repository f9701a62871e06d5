import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../device';

export const storage: KeyValueStore = createAsyncStorage('saturhaul');
