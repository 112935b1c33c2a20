import { useIsFocused } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { ReadingList } from '../../../components/layout/ReadingList';
import { Loaded } from '../../../components/ui/Loaded';
import {
  parsePassage,
  passageLabel,
  verseIdsOf,
} from '../../../domain/passage';
import {
  useChapter,
  useParallelMarkers,
} from '../../../hooks/bible/useBibleContent';
import { useReadingPlace } from '../../../hooks/bible/useReadingPlace';
import type { OpenVisit } from '../../../hooks/bible/useVisit';
import { amendVisit } from '../../../stores/backStackStore';
import type {
  Book,
  ChapterId,
  LaidOutVerse,
  VerseId,
} from '../../../types/bible';
import type { ParallelMarkers } from '../../../types/parallels';
import { RecordsWarning } from '../../notes/RecordsWarning';
import { VerseSheet } from '../sheet/VerseSheet';
import { ChapterEnd } from './ChapterEnd';
import { VerseRow } from './VerseRow';

interface ChapterPageProps {
  books: Book[];
  chapterId: ChapterId;
  /** The chapter opens at its start if it lacks this verse. */
  opensAt: VerseId | null;
  visit: OpenVisit;
  onNext: () => void;
}

export function ChapterPage(props: ChapterPageProps): ReactElement {
  const chapter = useChapter(props.chapterId);
  const markers = useParallelMarkers(props.chapterId);
  return (
    <>
      <RecordsWarning chapterId={props.chapterId} />
      <Loaded query={chapter}>
        {read =>
          read && <Verses {...props} verses={read.verses} markers={markers} />
        }
      </Loaded>
    </>
  );
}

interface VersesProps extends ChapterPageProps {
  verses: LaidOutVerse[];
  markers: ParallelMarkers | undefined;
}

function Verses({
  books,
  chapterId,
  opensAt,
  visit,
  onNext,
  verses,
  markers,
}: VersesProps): ReactElement {
  const { screen, selected } = visit;
  const { initial, onMove } = useReadingPlace(screen, verses, opensAt);
  const [inSheet, setInSheet] = useState<LaidOutVerse>();
  const isFocused = useIsFocused();
  const marked = useMemo(() => {
    const isWhole = parsePassage(visit.marked, books)?.every(
      range => range.isChapter,
    );
    return new Set(isWhole ? [] : verseIdsOf(visit.marked, books));
  }, [visit.marked, books]);

  const select = useCallback(
    (verse: LaidOutVerse) => {
      amendVisit(screen, { selected: verse.id });
      setInSheet(verse);
    },
    [screen],
  );
  const deselect = useCallback(() => {
    amendVisit(screen, { selected: undefined });
    setInSheet(undefined);
  }, [screen]);
  const digits = String(verses[verses.length - 1].verse).length;
  const renderVerse = useCallback(
    (verse: LaidOutVerse) => (
      <VerseRow
        verse={verse}
        digits={digits}
        marker={markers?.[verse.verse]}
        isMarked={marked.has(verse.id)}
        isSelected={verse.id === selected}
        onPress={select}
      />
    ),
    [digits, markers, marked, selected, select],
  );

  return (
    <>
      <ReadingList
        items={verses}
        renderItem={renderVerse}
        initialIndex={initial.index}
        initialPast={initial.past}
        onMove={onMove}
        footer={
          <ChapterEnd
            books={books}
            chapterId={chapterId}
            marked={marked}
            onNext={onNext}
          />
        }
      />
      {inSheet && isFocused && (
        <VerseSheet
          verse={inSheet}
          label={passageLabel(inSheet.id, books)}
          onFollow={passage => {
            setInSheet(undefined);
            visit.follow(passage);
          }}
          onClose={deselect}
        />
      )}
    </>
  );
}
