import AsyncStorage from '@react-native-async-storage/async-storage';
import { createUserStorage } from './userStorage';

export const deviceStorage = createUserStorage(AsyncStorage);
