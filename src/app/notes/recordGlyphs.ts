import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Highlighter from 'lucide-react-native/icons/highlighter';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { RecordKind } from '../../types/records';

export const recordGlyphs: Record<RecordKind, LucideIcon> = {
  bookmark: Bookmark,
  highlight: Highlighter,
  note: NotebookPen,
};
