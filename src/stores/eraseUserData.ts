import { deviceStorage } from '../services/storage/deviceStorage';

const forgetters: (() => void)[] = [];

/** Whatever holds a user's data in memory says here how to forget it. */
export function onUserDataErased(forget: () => void): void {
  forgetters.push(forget);
}

export async function eraseUserData(): Promise<void> {
  await deviceStorage.eraseAll();
  forgetters.forEach(forget => forget());
}
