import { useLayoutEffect } from 'react';
import { isCivilDate } from '../domain/civilDate';
import { useParam } from '../navigation/useParam';
import { chooseDate, useChosenDate } from '../stores/dateStore';
import type { CivilDate } from '../types/calendar';

/** The date that screens share. A link's `fecha` becomes that date. */
export function useScreenDate(): CivilDate {
  const linked = useParam('fecha');
  useLayoutEffect(() => {
    if (isCivilDate(linked)) chooseDate(linked);
  }, [linked]);
  return useChosenDate();
}
