import type { RosarySession } from '../../types/rosary';
import { deviceStorage } from '../storage/deviceStorage';
import { sessionSchema } from './rosarySchema';

/** Each past session has its own key, so that no value grows with the years. */
export async function archiveSession(session: RosarySession): Promise<void> {
  await deviceStorage.update(
    `pastRosaries/${session.id}`,
    sessionSchema,
    () => session,
  );
}
