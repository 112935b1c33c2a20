import { statSync } from 'node:fs';
import {
  describeFullContent,
  FULL_PACK,
  fullContent,
  sampleContent,
} from '../../test/packs';
import type { CalendarId } from '../../types/calendar';
import type { ContentRepository } from './contentRepository';
import { SAINT_NAMES } from './saintsContent';

async function namesOn(
  content: ContentRepository,
  date: string,
  calendar: CalendarId = 'es',
) {
  const names = await content.getSaintNames(
    (await content.getDay(date, calendar))!,
  );
  return names.map(saint => saint.name);
}

describe('saints of the sample pack', () => {
  const content = sampleContent();

  it('follows St Joseph to the day to which he is transferred', async () => {
    expect((await namesOn(content, '2028-03-20'))[0]).toBe('San José');
    expect(await namesOn(content, '2028-03-19')).toEqual([]);
  });

  it.each(['', '9999a', '0319z', 'constructor', '../info'])(
    'has no saint "%s"',
    async id => {
      expect(await content.getSaint(id)).toBeNull();
    },
  );
});

describeFullContent('saints of the real pack', () => {
  const content = fullContent();

  it.each(['es', 'general'] as const)(
    'puts St Joseph first on 2028-03-20 in %s, with his own feast date',
    async calendar => {
      const [first] = await content.getSaintNames(
        (await content.getDay('2028-03-20', calendar))!,
      );
      expect(await content.getSaint(first.id)).toMatchObject({
        name: 'San José',
        title: 'Esposo de la Virgen María',
        feastMonth: 3,
        feastDay: 19,
      });
      expect(await namesOn(content, '2028-03-19', calendar)).not.toContain(
        'San José',
      );
    },
  );

  it('lists each saint once, the celebrated one first', async () => {
    expect(await namesOn(content, '2027-01-28')).toEqual([
      'Santo Tomás de Aquino',
    ]);
    expect(await namesOn(content, '2027-06-29')).toEqual([
      'San Pedro',
      'San Pablo',
    ]);
    expect((await namesOn(content, '2027-02-05'))[0]).toBe('Santa Águeda');
  });

  it('keeps St Isidore on the date of each calendar', async () => {
    expect(await namesOn(content, '2027-04-26')).toEqual(['San Isidoro']);
    expect(await namesOn(content, '2027-04-26', 'general')).toEqual([]);
    expect(await namesOn(content, '2027-04-04', 'general')).toContain(
      'San Isidoro',
    );
  });

  it.each(['2027-01-06', '2027-09-14', '2027-11-09', '2027-12-25'])(
    'lists no feast as a person on %s',
    async date => {
      expect(await namesOn(content, date)).toEqual([]);
    },
  );

  it('gives Home the names in at most 25 KB', () => {
    expect(
      statSync(`${FULL_PACK}/${SAINT_NAMES}.pack`).size,
    ).toBeLessThanOrEqual(25_000);
  });
});
