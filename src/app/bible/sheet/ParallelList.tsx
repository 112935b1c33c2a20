import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/ui/Button';
import { Loaded } from '../../../components/ui/Loaded';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { UiText } from '../../../components/ui/UiText';
import { bibleWords } from '../../../constants/words/bible';
import { useParallels } from '../../../hooks/bible/useParallels';
import type { PassageId, VerseId } from '../../../types/bible';
import { ParallelRow } from './ParallelRow';

const BEST_FEW = 3;
const words = bibleWords.sheet;

interface ParallelListProps {
  verseId: VerseId;
  onFollow: (passage: PassageId) => void;
}

export function ParallelList({
  verseId,
  onFollow,
}: ParallelListProps): ReactElement {
  const [limit, setLimit] = useState(BEST_FEW);
  const parallels = useParallels(verseId, limit);
  return (
    <>
      <SectionTitle>{words.parallels}</SectionTitle>
      <Loaded query={parallels}>
        {({ shown, total }) => (
          <>
            {total === 0 && <UiText tone="muted">{words.noParallels}</UiText>}
            {shown.map(parallel => (
              <ParallelRow
                key={parallel.toRef}
                parallel={parallel}
                onFollow={onFollow}
              />
            ))}
            {total > shown.length && (
              <Button
                kind="quiet"
                glyph={ChevronDown}
                label={words.more(total - shown.length)}
                onPress={() => setLimit(total)}
              />
            )}
          </>
        )}
      </Loaded>
    </>
  );
}
