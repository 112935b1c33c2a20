import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { refreshToday } from '../stores/dateStore';
import { loadPrayerPlaces } from '../stores/prayerPlaceStore';
import { loadSettings } from '../stores/settingsStore';
import { bundledFonts } from '../theme/fonts';

const CLOCK_CHECK_MS = 30_000;

/** True once the first screen can be drawn in the right theme and type. Keeps today current. */
export function useStartUp(): boolean {
  const [hasFonts, fontError] = useFonts(bundledFonts);
  const [hasSettings, setHasSettings] = useState(false);

  useEffect(() => {
    void Promise.all([loadSettings(), loadPrayerPlaces()]).then(() =>
      setHasSettings(true),
    );
    const timer = setInterval(refreshToday, CLOCK_CHECK_MS);
    const waking = AppState.addEventListener('change', refreshToday);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, []);

  return hasSettings && (hasFonts || fontError !== null);
}
