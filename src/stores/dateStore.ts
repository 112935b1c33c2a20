import { create } from 'zustand';
import { civilDateOf } from '../domain/civilDate';
import type { CivilDate } from '../types/calendar';

interface DateState {
  today: CivilDate;
  /** Null follows today, overnight too. */
  picked: CivilDate | null;
}

export const useDateStore = create<DateState>(() => ({
  today: civilDateOf(new Date()),
  picked: null,
}));

export function useChosenDate(): CivilDate {
  return useDateStore(({ picked, today }) => picked ?? today);
}

export function chooseDate(date: CivilDate): void {
  useDateStore.setState(({ today }) => ({
    picked: date === today ? null : date,
  }));
}

export function chooseToday(): void {
  useDateStore.setState({ picked: null });
}

export function refreshToday(): void {
  const today = civilDateOf(new Date());
  useDateStore.setState(({ picked }) => ({
    today,
    picked: picked === today ? null : picked,
  }));
}
