import type { Hour } from '../../types/office';
import type { Block } from '../../types/text';
import { GLORY_BE } from '../commonPrayers';

export const GLORIA: Block = { kind: 'stanza', lines: GLORY_BE };

export const AMEN: Block = { kind: 'response', text: 'Amén.' };

export const LET_US_PRAY: Block = { kind: 'paragraph', text: 'Oremos.' };

export function exchange(versicle: string, response: string): Block[] {
  return [
    { kind: 'versicle', text: versicle },
    { kind: 'response', text: response },
  ];
}

export const INVITATORY_VERSE = exchange(
  'Señor, ábreme los labios.',
  'Y mi boca proclamará tu alabanza.',
);

export const isHingeHour = (hour: Hour): boolean =>
  hour === 'lauds' || hour === 'vespers';

/** As said without a priest or deacon (General Instruction 54, 69, 79 and 91). */
export function dismissalOf(hour: Hour): Block[] {
  if (hour === 'compline') {
    return exchange(
      'El Señor todopoderoso nos conceda una noche tranquila y una muerte santa.',
      'Amén.',
    );
  }
  return isHingeHour(hour)
    ? exchange(
        'El Señor nos bendiga, nos guarde de todo mal y nos lleve a la vida eterna.',
        'Amén.',
      )
    : exchange('Bendigamos al Señor.', 'Demos gracias a Dios.');
}
