/** The words as printed, the right ones, why, and the class of the only lines meant. */
export type Correction = [
  wrong: string,
  right: string,
  reason: string,
  within?: string,
];

/** Stands for the verses of a "Lectura del…" sentence that prints none. */
export const NO_CITATION = '(no citation)';

const LETTER = 'Misread letter';
const ACCENT = 'Lost or stray accent';
const WORD = 'Lost or stray word';
const MARK = 'Lost or stray mark';
const CITATION = 'Misread citation';
const OTHER_PASSAGE = 'Cites another passage';
const OTHER_VERSES = 'Cites other verses than it prints';

/** By record. Each is applied to the text and the citations as printed, before the general rules. */
export const CORRECTIONS: Record<string, Correction[]> = {
  'lecturas/lecturas_adv_01#A010': [['cíelo', 'cielo', ACCENT]],
  'lecturas/lecturas_adv_02#A020': [
    ['carta de apóstol', 'carta del apóstol', LETTER],
  ],
  'lecturas/lecturas_adv_02#A022': [
    ['11-12. 13-14', '11-12. 13', 'The psalm has 13 verses'],
  ],
  'lecturas/lecturas_adv_03#A033': [
    ['45,6-25', '45, 6b-8. 18. 21b-25', OTHER_VERSES],
  ],
  'lecturas/lecturas_adv_04#A040': [
    ['Mt 11, 23', 'Mt 1, 23', CITATION],
    ['miSeñor', 'mi Señor', MARK],
    ['en mi según', 'en mí según', ACCENT],
    ['Va entrar', 'Va a entrar', WORD],
  ],
  'lecturas/lecturas_nav_02#A176': [['Me-. leá', 'Meleá', MARK]],
  'lecturas/lecturas_nav_03#A810': [['alma mia', 'alma mía', ACCENT]],
  'lecturas/lecturas_p01#P010D': [
    [
      'de la carta del apóstol san Pablo a los Corintios',
      'de la primera carta del apóstol san Pablo a los Corintios',
      WORD,
    ],
  ],
  'lecturas/lecturas_p02#P023D': [
    ['Sal 33', 'Sal 33, 2-3. 4-5. 6-7. 8-9', OTHER_VERSES],
  ],
  'lecturas/lecturas_p03#P030D': [['Matásteis', 'Matasteis', ACCENT]],
  'lecturas/lecturas_p05#P050D': [['14, 14, 21b-27', '14, 21b-27', CITATION]],
  'lecturas/lecturas_p05#P053D': [
    ['en mi y yo', 'en mí y yo', ACCENT],
    ['«¡Vamos a la casa del Señor»!', '«Vamos a la casa del Señor»!', MARK],
  ],
  'lecturas/lecturas_p06#P064F': [['alcielo', 'al cielo', MARK]],
  'lecturas/lecturas_q03#Q034D': [['en Meriba', 'en Meribá', ACCENT]],
  'lecturas/lecturas_q04#Q046D': [['Sal Ps 7', 'Sal 7', CITATION]],
  'lecturas/lecturas_q05#Q050D': [['crea en mi un', 'crea en mí un', ACCENT]],
  'lecturas/lecturas_q05#Q051D': [['ti. el ángel', 'ti. El ángel', MARK]],
  'lecturas/lecturas_s00#S000D': [
    ['26, 14-75; 27, 1-54', '26, 14 — 27, 66', OTHER_VERSES],
    [NO_CITATION, '27, 11-54', 'The shorter form cites nothing'],
    ['Sal 22', 'Sal 21, 8-9. 17-18a. 19-20. 23-24', OTHER_VERSES],
    ['Eloí Eloí', 'Eloí, Eloí', MARK],
    ['comer esto Pascua', 'comer esta Pascua', LETTER],
    ['para ajusticiarlo con', 'para ajusticiarlos con', LETTER],
    ['«Abba!', '«¡Abba!', MARK],
  ],
  'lecturas/lecturas_s03#S006D': [
    ['22, 1-2.9a.-13.15-18', '22, 1-18', OTHER_VERSES],
    ['Sal 30, 2', 'Sal 29, 2 y 4. 5-6. 11 y 12a y 13b', OTHER_VERSES],
    ['aleluya. aleluya', 'aleluya, aleluya', MARK],
  ],
  'lecturas/lecturas_santos_abr#0426': [
    ['Sal 37', 'Sal 118, 99-100. 101-102. 103-104', OTHER_PASSAGE],
  ],
  'lecturas/lecturas_santos_abr#0429': [['comunion ', 'comunión ', ACCENT]],
  'lecturas/lecturas_santos_ago#0806': [
    ['y su compañeros', 'y sus compañeros', LETTER],
  ],
  'lecturas/lecturas_santos_ene#0125': [
    ['Yo pregunté: -', 'Yo pregunté:', MARK],
  ],
  'lecturas/lecturas_santos_jul#0729': [['que tu eres', 'que tú eres', ACCENT]],
  'lecturas/lecturas_santos_may#0533': [
    ['Heb 5 8-9', 'Heb 5, 8-9', CITATION],
    ['3l, 31-34', '31, 31-34', CITATION],
    ['lO, 11-18', '10, 11-18', CITATION],
    ['lbcde. 2.3', '1bcde. 2. 3', CITATION],
    ['10-Hab. 17', '10-11ab. 17', CITATION],
    ['de/libro', 'del libro', LETTER],
  ],
  'lecturas/lecturas_santos_oct#1018': [['Efeso', 'Éfeso', ACCENT]],
  'lecturas/lecturas_to_01#O016I': [['benjaminíta', 'benjaminita', ACCENT]],
  'lecturas/lecturas_to_02#O020I': [['9-10a y c', '9-10ac', CITATION]],
  'lecturas/lecturas_to_03#O030I': [
    ['4, 4, 12-17', '4, 12-17', CITATION],
    ['carta de apóstol', 'carta del apóstol', LETTER],
  ],
  'lecturas/lecturas_to_04#O040I': [['amor. la más', 'amor. La más', MARK]],
  'lecturas/lecturas_to_04#O042I': [['en lo carrera', 'en la carrera', LETTER]],
  'lecturas/lecturas_to_05#O054I': [
    ['Lectura del libro el ', 'Lectura del libro del ', LETTER],
  ],
  'lecturas/lecturas_to_06#O060I': [['su morado', 'su morada', LETTER]],
  'lecturas/lecturas_to_07#O070I': [
    ['«Por qué habla este', '«¿Por qué habla este', MARK],
    [
      'o decir: «Levántate, coge la camilla y echa a andar”',
      'o decir: “Levántate, coge la camilla y echa a andar”',
      MARK,
    ],
  ],
  'lecturas/lecturas_to_07#O071I': [
    ['Sal 118, 8. 9. 10. 15', 'Sal 18, 8. 9. 10. 15', CITATION],
  ],
  'lecturas/lecturas_to_07#O073I': [['y tu tienes', 'y tú tienes', ACCENT]],
  'lecturas/lecturas_to_08#O080I': [['pasa- do', 'pasado', MARK]],
  'lecturas/lecturas_to_09#O090I': [
    ['de mí refugio', 'de mi refugio', ACCENT],
    ['Dijo de palabra', 'Dilo de palabra', LETTER],
  ],
  'lecturas/lecturas_to_09#O091I': [['Tobías. yo', 'Tobías. Yo', MARK]],
  'lecturas/lecturas_to_09#O093I': [['por/a ', 'por la ', LETTER]],
  'lecturas/lecturas_to_09#O096I': [
    ['2cdef. 6fghi. 6klmn', '2. 6', "The verses' lines are not lettered here"],
  ],
  'lecturas/lecturas_to_10#O103I': [['y Arón', 'y Aarón', LETTER]],
  'lecturas/lecturas_to_11#O110I': [
    ['del libro de Samuel', 'del segundo libro de Samuel', WORD],
  ],
  'lecturas/lecturas_to_11#O116I': [['matásteis', 'matasteis', ACCENT]],
  'lecturas/lecturas_to_12#O120I': [
    ['Jn 15, 26b-27a', 'Lc 7, 16', OTHER_PASSAGE, 'cicloB'],
  ],
  'lecturas/lecturas_to_12#O124I': [['1-12, 15-16', '1-12. 15-16', CITATION]],
  'lecturas/lecturas_to_12#O125I': [['a divertidos', 'a divertirlos', LETTER]],
  'lecturas/lecturas_to_12#O126I': [['y vió', 'y vio', ACCENT]],
  'lecturas/lecturas_to_13#O130I': [['de mL El', 'de mí. El', LETTER]],
  'lecturas/lecturas_to_13#O133I': [['12-13, 16bc', '12-13. 16bc', CITATION]],
  'lecturas/lecturas_to_13#O134I': [['Jeroboan', 'Jeroboán', ACCENT]],
  'lecturas/lecturas_to_15#O156I': [
    ['Sal 11, 1-2.3-4.7-8.14', 'Sal 9, 22-23. 24-25. 28-29. 35', OTHER_PASSAGE],
  ],
  'lecturas/lecturas_to_16#O165I': [['según según', 'según', WORD]],
  'lecturas/lecturas_to_18#O180I': [['«Y qué signo', '«¿Y qué signo', MARK]],
  'lecturas/lecturas_to_18#O181I': [
    ['Gabaon', 'Gabaón', ACCENT],
    ['sálvame. enseguida', 'sálvame. Enseguida', MARK],
  ],
  'lecturas/lecturas_to_18#O183I': [['xamorreos', 'y amorreos', LETTER]],
  'lecturas/lecturas_to_18#O184I': [
    ['endurezcais', 'endurezcáis', ACCENT],
    ['corazon ', 'corazón ', ACCENT],
    ['en Meriba', 'en Meribá', ACCENT],
    ['No sera ', 'No será ', ACCENT],
    ['Pedro tomo', 'Pedro tomó', ACCENT],
  ],
  'lecturas/lecturas_to_18#O186I': [
    ['Jesus', 'Jesús', ACCENT],
    ['Lectura del libro el ', 'Lectura del libro del ', LETTER],
  ],
  'lecturas/lecturas_to_19#O190I': [
    ['carta de los Hebreos', 'carta a los Hebreos', LETTER],
    [
      '«Ánimo, soy yo, no tengáis miedo!',
      '«¡Ánimo, soy yo, no tengáis miedo!',
      MARK,
    ],
    ['«Hombre de poca fe!', '«¡Hombre de poca fe!', MARK],
  ],
  'lecturas/lecturas_to_21#O210I': [
    ['carta de los Hebreos', 'carta a los Hebreos', LETTER],
  ],
  'lecturas/lecturas_to_21#O212I': [
    ['Tesalonicences', 'Tesalonicenses', LETTER],
  ],
  'lecturas/lecturas_to_23#O234I': [['alabadio', 'alabadlo', LETTER]],
  'lecturas/lecturas_to_24#O240I': [
    ['Exodo', 'Éxodo', ACCENT],
    ['“Alegraos conmigo!', '“¡Alegraos conmigo!', MARK],
  ],
  'lecturas/lecturas_to_25#O255I': [['sombrio', 'sombrío', ACCENT]],
  'lecturas/lecturas_to_26#O261I': [['me lo quito;', 'me lo quitó;', ACCENT]],
  'lecturas/lecturas_to_27#O272I': [
    ['del libro de profeta', 'del libro del profeta', LETTER],
    ['lo anunciare', 'lo anunciara', LETTER],
  ],
  'lecturas/lecturas_to_28#O283I': [
    ['escuchan mí voz', 'escuchan mi voz', ACCENT],
  ],
  'lecturas/lecturas_to_29#O296I': [
    ['habíta', 'habita', ACCENT],
    ['delque', 'del que', MARK],
  ],
  'lecturas/lecturas_to_30#O300I': [['esplotáis', 'explotáis', LETTER]],
  'lecturas/lecturas_to_30#O305I': [['a tú Dios', 'a tu Dios', ACCENT]],
  'lecturas/lecturas_to_32#O320I': [
    ['y de descendencia', 'y dé descendencia', ACCENT],
  ],
  'lecturas/lecturas_to_33#O330I': [
    ['“Bien, siervo bueno y fiel!', '“¡Bien, siervo bueno y fiel!', MARK],
  ],
  'lecturas/lecturas_to_33#O331I': [['54-57,62', '54-57. 62', CITATION]],
  'lecturas/lecturas_to_34#O341I': [['Jerusalen', 'Jerusalén', ACCENT]],
  'lecturas/lecturas_to_34#O344I': [
    [
      'Dan 3, 68. 69. 70. 71. 72. 73. 74',
      'Sal 99, 2. 3. 4. 5',
      OTHER_PASSAGE,
      'annosecundo',
    ],
  ],
  'lecturas/lecturas_to_50#O510I': [['Sinai', 'Sinaí', ACCENT]],
  'lecturas/lecturas_to_50#O540I': [['Hebron', 'Hebrón', ACCENT]],
  'prefacios/prefacios#pf033': [
    ['X DOMINICAL DEL TIEMPO', 'X DOMINICAL DEL TIEMPO ORDINARIO', WORD],
  ],
  'prefacios/prefacios#pf066': [['U darte', 'darte', MARK]],
  'santos/santos_abr#0428Z': [
    ['Saint Lauent-sur-Sévre', 'Saint-Laurent-sur-Sèvre', LETTER],
  ],
  'santos/santos_dic#1207': [
    ['Ecl 15, 5', 'Eclo 15, 5', 'Sirach, not Ecclesiastes'],
  ],
  'santos/santos_dic#1226': [['Hch 7, 58', 'Hch 7, 59', OTHER_VERSES]],
  'santos/santos_jul#0703': [['Sal 119, 28', 'Sal 117, 28', OTHER_PASSAGE]],
  'santos/santos_jul#0725Z': [['Mt 4, 18, 21', 'Mt 4, 18. 21', CITATION]],
  'santos/santos_jun#0628': [['Jn 15, 45', 'Jn 15, 4-5', CITATION]],
  'santos/santos_mar#0317': [['Downpatrik', 'Downpatrick', LETTER]],
  'santos/santos_may#0515': [
    [
      'St 5, 18 (o bien:) Jn 15,1',
      'St 5, 18',
      'The second belongs to the other antiphon',
    ],
  ],
  'santos/santos_may#0532': [
    [
      'Sal 13, 6',
      'Sal 12 (13), 6',
      'Too short a text to tell the numbering by',
    ],
  ],
  'santos/santos_nov#1124': [
    ['hemos de gloriamos', 'hemos de gloriarnos', LETTER],
  ],
  'santos/santos_oct#1022': [['Wadowic,', 'Wadowice,', LETTER]],
  'tiempos/tiempos_advnav#A171': [['hazies', 'hazles', LETTER]],
  'tiempos/tiempos_cuaresma#Q026': [['L.c 15', 'Lc 15', CITATION]],
  'tiempos/tiempos_cuaresma#Q051': [
    [
      'Sal 55, 2',
      'Sal 55 (56), 2',
      'Too short a text to tell the numbering by',
    ],
  ],
  'tiempos/tiempos_semanasta3#SS04': [
    ['hemos de gloriamos', 'hemos de gloriarnos', LETTER],
  ],
  'tiempos/tiempos_semanasta4#SS05': [
    ['solemene', 'solemne', LETTER],
    ['Mirad al árbol', 'Mirad el árbol', LETTER],
  ],
  'tiempos/tiempos_semanasta5#SS06': [
    ['Jésucristo', 'Jesucristo', ACCENT],
    ['Luz del Cristo', 'Luz de Cristo', LETTER],
    [
      '2 ó 1 26-31a) y el salmo (103 6 32)',
      '2 o 1, 1. 26-31a) y el salmo (103 o 32)',
      LETTER,
    ],
    [
      'que admirablemente creaste al hombre',
      'Oh, Dios, que admirablemente creaste al hombre',
      WORD,
    ],
  ],
};
