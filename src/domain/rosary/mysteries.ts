import type { CivilDate } from '../../types/calendar';
import type { MysterySet, RosaryMystery } from '../../types/rosary';
import { weekdayOf } from '../civilDate';

export const MYSTERIES: Record<MysterySet, RosaryMystery[]> = {
  joyful: [
    { title: 'La encarnación del Hijo de Dios', ref: 'LUK.1.26-38' },
    { title: 'La visita de María a su prima Isabel', ref: 'LUK.1.39-56' },
    { title: 'El nacimiento de Jesús en Belén', ref: 'LUK.2.1-20' },
    { title: 'La presentación de Jesús en el templo', ref: 'LUK.2.22-38' },
    { title: 'El Niño perdido y hallado en el templo', ref: 'LUK.2.41-52' },
  ],
  luminous: [
    { title: 'El bautismo de Jesús en el Jordán', ref: 'MAT.3.13-17' },
    { title: 'Las bodas de Caná', ref: 'JHN.2.1-11' },
    { title: 'El anuncio del Reino de Dios', ref: 'MRK.1.14-15' },
    { title: 'La transfiguración del Señor', ref: 'LUK.9.28-36' },
    { title: 'La institución de la Eucaristía', ref: 'MAT.26.26-29' },
  ],
  sorrowful: [
    { title: 'La oración de Jesús en el huerto', ref: 'LUK.22.39-46' },
    { title: 'La flagelación del Señor', ref: 'MRK.15.12-15' },
    { title: 'La coronación de espinas', ref: 'MAT.27.27-31' },
    { title: 'Jesús con la cruz a cuestas', ref: 'LUK.23.26-32' },
    { title: 'La crucifixión y muerte del Señor', ref: 'JHN.19.18-30' },
  ],
  glorious: [
    { title: 'La resurrección del Señor', ref: 'MAT.28.1-10' },
    { title: 'La ascensión del Señor al cielo', ref: 'ACT.1.6-11' },
    { title: 'La venida del Espíritu Santo', ref: 'ACT.2.1-4' },
    // Scripture narrates neither of the last two: these are the passages read on the Assumption.
    { title: 'La asunción de María al cielo', ref: 'LUK.1.46-55' },
    { title: 'La coronación de María como Reina', ref: 'REV.12.1' },
  ],
};

const SETS_FROM_SUNDAY: MysterySet[] = [
  'glorious',
  'joyful',
  'sorrowful',
  'glorious',
  'luminous',
  'sorrowful',
  'joyful',
];

export function setOfTheDay(date: CivilDate): MysterySet {
  return SETS_FROM_SUNDAY[weekdayOf(date)];
}
