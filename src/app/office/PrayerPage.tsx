import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { DayHeading } from '../../components/date/DayHeading';
import type { ReadingListHandle } from '../../components/layout/ReadingList';
import { PrayerText } from '../../components/prayer/PrayerText';
import { Button } from '../../components/ui/Button';
import { officeWords as words } from '../../constants/words/office';
import { keepsOwnEvening } from '../../domain/office/evening';
import { usePrayerRows } from '../../hooks/usePrayerRows';
import { goBack } from '../../navigation/links';
import { prayerPlaceOf, savePrayerPlace } from '../../stores/prayerPlaceStore';
import { space } from '../../theme/tokens';
import type { LiturgicalDay } from '../../types/calendar';
import type { BreviaryHour } from '../../types/office';
import { PartTitle } from './PartTitle';
import { ProgressLine } from './ProgressLine';
import { SectionIndex } from './SectionIndex';

interface PrayerPageProps {
  day: LiturgicalDay;
  hour: BreviaryHour;
  isIndexOpen: boolean;
  onCloseIndex: () => void;
}

/** Vespers and Compline may already belong to the next day's celebration. */
function headingOf(
  day: LiturgicalDay,
  { hour }: BreviaryHour,
): { day: LiturgicalDay; detail?: string } {
  const { title, colour, isFirstVespers } = day.evening;
  const isEvening = hour === 'vespers' || hour === 'compline';
  if (!isEvening || keepsOwnEvening(day)) return { day };
  return {
    day: { ...day, title, colour },
    detail: isFirstVespers ? words.eve[hour] : words.names[hour],
  };
}

export function PrayerPage({
  day,
  hour,
  isIndexOpen,
  onCloseIndex,
}: PrayerPageProps): ReactElement {
  const { sections, hour: office } = hour;
  const [start] = useState(() => prayerPlaceOf(day, office));
  const page = usePrayerRows(sections, start?.choices);
  const [row, setRow] = useState(start?.row ?? 0);
  const list = useRef<ReadingListHandle>(null);
  const heading = useMemo(() => headingOf(day, hour), [day, hour]);

  const { choices } = page;
  useEffect(
    () => savePrayerPlace(day, office, { row, choices }),
    [day, office, row, choices],
  );

  const above = useCallback(
    (index: number) =>
      index === 0 ? (
        <DayHeading {...heading} />
      ) : (
        <PartTitle sections={sections} index={index} />
      ),
    [heading, sections],
  );

  const footer = useMemo(() => {
    function finish(): void {
      savePrayerPlace(day, office, null);
      goBack();
    }
    return (
      <View style={styles.footer}>
        <Button kind="secondary" label={words.finish} onPress={finish} />
      </View>
    );
  }, [day, office]);

  function jumpTo(sectionIndex: number): void {
    onCloseIndex();
    list.current?.jumpTo(
      page.rows.findIndex(other => other.sectionIndex === sectionIndex),
    );
  }

  return (
    <>
      <ProgressLine
        share={row / page.rows.length}
        colour={heading.day.colour}
      />
      <PrayerText
        ref={list}
        page={page}
        above={above}
        footer={footer}
        initialIndex={start?.row}
        onPlaceChange={setRow}
      />
      {isIndexOpen && (
        <SectionIndex
          sections={sections}
          current={page.rows[row]?.sectionIndex}
          onJump={jumpTo}
          onClose={onCloseIndex}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: space.xxl } });
