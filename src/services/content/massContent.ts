import type { LiturgicalDay } from '../../types/calendar';
import type {
  LectionaryDay,
  MassSection,
  MissalDay,
  Reading,
} from '../../types/mass';
import type { ShardReader } from './shardReader';

export type StoredReading = Omit<Reading, 'id'>;

export type MassBook = 'lectionary' | 'missal';

/** A page of a book, and a section's position on it. */
export type SectionAddress = [page: number, position: number];

/** A book's index: for each id that the days carry, what is said and where it is kept. */
export type BookIndex = Record<
  string,
  { title?: string; at: SectionAddress[] } | undefined
>;

export const indexShardName = (book: MassBook): string => `${book}_index`;

export const pageShardName = (book: MassBook, page: number): string =>
  `${book}_${page}`;

export interface MassContent {
  getReadings(day: LiturgicalDay): Promise<LectionaryDay | null>;
  getMass(day: LiturgicalDay): Promise<MissalDay | null>;
}

export function createMassContent(shards: ShardReader): MassContent {
  async function lookUp<Section>(
    book: MassBook,
    id: string,
  ): Promise<{ title?: string; sections: Section[] } | null> {
    const entry = (await shards.read<BookIndex>(indexShardName(book)))[id];
    if (!entry) return null;
    const { at, ...rest } = entry;
    const sections = await Promise.all(
      at.map(([page, position]) =>
        shards
          .read<Section[]>(pageShardName(book, page))
          .then(onPage => onPage[position]),
      ),
    );
    return { ...rest, sections };
  }

  return {
    async getReadings({ lectionaryId: id }) {
      const found = await lookUp<StoredReading>('lectionary', id);
      const readings = found?.sections.map((reading, index) => ({
        id: `${id}.${index}`,
        ...reading,
      }));
      return readings ? { id, readings } : null;
    },
    async getMass({ missalId: id }) {
      const found = await lookUp<MassSection>('missal', id);
      return found && { id, ...found };
    },
  };
}
