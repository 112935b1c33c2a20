import { randomUUID } from 'expo-crypto';
import { deviceStorage } from '../storage/deviceStorage';
import { createUserRecords } from './userRecords';

export const deviceRecords = createUserRecords(deviceStorage, randomUUID);
