/** The prayers that every Catholic knows by heart, line by line. */

export const SIGN_OF_THE_CROSS = [
  'En el nombre del Padre, y del Hijo, y del Espíritu Santo. Amén.',
];

export const GLORY_BE = [
  'Gloria al Padre, y al Hijo, y al Espíritu Santo.',
  'Como era en el principio, ahora y siempre,',
  'por los siglos de los siglos. Amén.',
];

/** Without its Amén, which Lauds and Vespers leave out. */
export const OUR_FATHER = [
  'Padre nuestro, que estás en el cielo,',
  'santificado sea tu Nombre;',
  'venga a nosotros tu reino;',
  'hágase tu voluntad en la tierra como en el cielo.',
  'Danos hoy nuestro pan de cada día;',
  'perdona nuestras ofensas,',
  'como también nosotros perdonamos a los que nos ofenden;',
  'no nos dejes caer en la tentación,',
  'y líbranos del mal.',
];

export const HAIL_MARY = [
  'Dios te salve, María, llena eres de gracia;',
  'el Señor es contigo.',
  'Bendita tú eres entre todas las mujeres,',
  'y bendito es el fruto de tu vientre, Jesús.',
  'Santa María, Madre de Dios,',
  'ruega por nosotros, pecadores,',
  'ahora y en la hora de nuestra muerte. Amén.',
];

export const APOSTLES_CREED = [
  'Creo en Dios, Padre todopoderoso, Creador del cielo y de la tierra.',
  'Creo en Jesucristo, su único Hijo, nuestro Señor, que fue concebido por obra y gracia del Espíritu Santo, nació de santa María Virgen, padeció bajo el poder de Poncio Pilato, fue crucificado, muerto y sepultado, descendió a los infiernos, al tercer día resucitó de entre los muertos, subió a los cielos y está sentado a la derecha de Dios, Padre todopoderoso. Desde allí ha de venir a juzgar a vivos y muertos.',
  'Creo en el Espíritu Santo, la santa Iglesia católica, la comunión de los santos, el perdón de los pecados, la resurrección de la carne y la vida eterna. Amén.',
];

export const HAIL_HOLY_QUEEN = [
  'Dios te salve, Reina y Madre de misericordia,',
  'vida, dulzura y esperanza nuestra; Dios te salve.',
  'A ti llamamos los desterrados hijos de Eva;',
  'a ti suspiramos, gimiendo y llorando, en este valle de lágrimas.',
  'Ea, pues, Señora, abogada nuestra,',
  'vuelve a nosotros esos tus ojos misericordiosos,',
  'y después de este destierro muéstranos a Jesús,',
  'fruto bendito de tu vientre.',
  '¡Oh clementísima, oh piadosa, oh dulce Virgen María!',
];
