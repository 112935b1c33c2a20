import type { UserRecord } from '../types/records';

export function changedAt(record: UserRecord): string {
  return record.kind === 'note' ? record.updatedAt : record.createdAt;
}

export function newestFirst(records: Iterable<UserRecord>): UserRecord[] {
  return Array.from(records).sort(
    (a, b) =>
      Number(changedAt(a) < changedAt(b)) - Number(changedAt(a) > changedAt(b)),
  );
}
