/** By romcal's id, whose own Spanish names have gaps, slips and no common style. */
export const CELEBRATION_TITLES: Record<string, string | undefined> = {
  // The Proper of Time
  nativity_of_the_lord: 'Natividad del Señor',
  holy_family_of_jesus_mary_and_joseph: 'Sagrada Familia: Jesús, María y José',
  mary_mother_of_god: 'Santa María, Madre de Dios',
  second_sunday_after_christmas: 'Domingo II después de Navidad',
  epiphany_of_the_lord: 'Epifanía del Señor',
  baptism_of_the_lord: 'Bautismo del Señor',
  sunday_of_the_word_of_god:
    'Domingo III del Tiempo Ordinario o de la Palabra de Dios',
  ash_wednesday: 'Miércoles de Ceniza',
  palm_sunday_of_the_passion_of_the_lord:
    'Domingo de Ramos en la Pasión del Señor',
  thursday_of_the_lords_supper: 'Jueves Santo en la Cena del Señor',
  friday_of_the_passion_of_the_lord: 'Viernes Santo en la Pasión del Señor',
  easter_sunday: 'Domingo de Pascua de la Resurrección del Señor',
  divine_mercy_sunday: 'Domingo II de Pascua o de la Divina Misericordia',
  ascension_of_the_lord: 'Ascensión del Señor',
  pentecost_sunday: 'Domingo de Pentecostés',
  mary_mother_of_the_church: 'Bienaventurada Virgen María, Madre de la Iglesia',
  our_lord_jesus_christ_the_eternal_high_priest:
    'Jesucristo, Sumo y Eterno Sacerdote',
  most_holy_trinity: 'Santísima Trinidad',
  most_holy_body_and_blood_of_christ: 'Santísimo Cuerpo y Sangre de Cristo',
  most_sacred_heart_of_jesus: 'Sagrado Corazón de Jesús',
  immaculate_heart_of_mary:
    'Inmaculado Corazón de la Bienaventurada Virgen María',
  our_lord_jesus_christ_king_of_the_universe: 'Jesucristo, Rey del Universo',

  // January to March
  basil_the_great_and_gregory_nazianzen_bishops:
    'Santos Basilio Magno y Gregorio Nacianceno, obispos y doctores de la Iglesia',
  anthony_of_egypt_abbot: 'San Antonio, abad',
  agnes_of_rome_virgin: 'Santa Inés, virgen y mártir',
  vincent_of_saragossa_deacon: 'San Vicente, diácono y mártir',
  francis_de_sales_bishop:
    'San Francisco de Sales, obispo y doctor de la Iglesia',
  conversion_of_saint_paul_the_apostle: 'Conversión de san Pablo, apóstol',
  timothy_of_ephesus_and_titus_of_crete_bishops:
    'Santos Timoteo y Tito, obispos',
  thomas_aquinas_priest:
    'Santo Tomás de Aquino, presbítero y doctor de la Iglesia',
  john_bosco_priest: 'San Juan Bosco, presbítero',
  presentation_of_the_lord: 'Presentación del Señor',
  agatha_of_sicily_virgin: 'Santa Águeda, virgen y mártir',
  paul_miki_and_companions_martyrs: 'Santos Pablo Miki y compañeros, mártires',
  scholastica_of_nursia_virgin: 'Santa Escolástica, virgen',
  cyril_constantine_the_philosopher_monk_and_methodius_michael_of_thessaloniki_bishop:
    'Santos Cirilo, monje, y Metodio, obispo',
  chair_of_saint_peter_the_apostle: 'Cátedra de san Pedro, apóstol',
  polycarp_of_smyrna_bishop: 'San Policarpo, obispo y mártir',
  joseph_spouse_of_mary: 'San José, esposo de la Bienaventurada Virgen María',
  annunciation_of_the_lord: 'Anunciación del Señor',

  // April to June
  john_baptist_de_la_salle_priest: 'San Juan Bautista de la Salle, presbítero',
  stanislaus_of_szczepanow_bishop: 'San Estanislao, obispo y mártir',
  mark_evangelist: 'San Marcos, evangelista',
  isidore_of_seville_bishop: 'San Isidoro, obispo y doctor de la Iglesia',
  catherine_of_siena_virgin:
    'Santa Catalina de Siena, virgen y doctora de la Iglesia',
  athanasius_of_alexandria_bishop:
    'San Atanasio, obispo y doctor de la Iglesia',
  philip_and_james_apostles: 'Santos Felipe y Santiago, apóstoles',
  john_of_avila_priest: 'San Juan de Ávila, presbítero y doctor de la Iglesia',
  matthias_apostle: 'San Matías, apóstol',
  isidore_the_farmer: 'San Isidro, labrador',
  philip_neri_priest: 'San Felipe Neri, presbítero',
  visitation_of_mary: 'Visitación de la Bienaventurada Virgen María',
  justin_martyr: 'San Justino, mártir',
  charles_lwanga_and_companions_martyrs:
    'Santos Carlos Luanga y compañeros, mártires',
  boniface_of_mainz_bishop: 'San Bonifacio, obispo y mártir',
  barnabas_apostle: 'San Bernabé, apóstol',
  anthony_of_padua_priest:
    'San Antonio de Padua, presbítero y doctor de la Iglesia',
  aloysius_gonzaga_religious: 'San Luis Gonzaga, religioso',
  nativity_of_john_the_baptist: 'Natividad de san Juan Bautista',
  irenaeus_of_lyon_bishop: 'San Ireneo, obispo, mártir y doctor de la Iglesia',
  peter_and_paul_apostles: 'Santos Pedro y Pablo, apóstoles',

  // July to September
  thomas_apostle: 'Santo Tomás, apóstol',
  benedict_of_nursia_abbot: 'San Benito, abad',
  bonaventure_of_bagnoregio_bishop:
    'San Buenaventura, obispo y doctor de la Iglesia',
  our_lady_of_mount_carmel: 'Bienaventurada Virgen María del Monte Carmelo',
  mary_magdalene: 'Santa María Magdalena',
  bridget_of_sweden_religious: 'Santa Brígida, religiosa',
  james_apostle: 'Santiago, apóstol',
  joachim_and_anne_parents_of_mary:
    'Santos Joaquín y Ana, padres de la Bienaventurada Virgen María',
  martha_of_bethany_mary_of_bethany_and_lazarus_of_bethany:
    'Santos Marta, María y Lázaro',
  ignatius_of_loyola_priest: 'San Ignacio de Loyola, presbítero',
  alphonsus_mary_liguori_bishop:
    'San Alfonso María de Ligorio, obispo y doctor de la Iglesia',
  john_mary_vianney_priest: 'San Juan María Vianney, presbítero',
  transfiguration_of_the_lord: 'Transfiguración del Señor',
  dominic_de_guzman_priest: 'Santo Domingo de Guzmán, presbítero',
  teresa_benedicta_of_the_cross_stein_virgin:
    'Santa Teresa Benedicta de la Cruz, virgen y mártir',
  lawrence_of_rome_deacon: 'San Lorenzo, diácono y mártir',
  clare_of_assisi_virgin: 'Santa Clara, virgen',
  maximilian_mary_raymund_kolbe_priest:
    'San Maximiliano María Kolbe, presbítero y mártir',
  assumption_of_the_blessed_virgin_mary:
    'Asunción de la Bienaventurada Virgen María',
  bernard_of_clairvaux_abbot: 'San Bernardo, abad y doctor de la Iglesia',
  pius_x_pope: 'San Pío X, papa',
  queenship_of_the_blessed_virgin_mary: 'Bienaventurada Virgen María Reina',
  bartholomew_apostle: 'San Bartolomé, apóstol',
  teresa_of_jesus_jornet_ibars_virgin:
    'Santa Teresa de Jesús Jornet e Ibars, virgen',
  monica_of_hippo: 'Santa Mónica',
  augustine_of_hippo_bishop: 'San Agustín, obispo y doctor de la Iglesia',
  passion_of_saint_john_the_baptist: 'Martirio de san Juan Bautista',
  gregory_i_the_great_pope: 'San Gregorio Magno, papa y doctor de la Iglesia',
  nativity_of_the_blessed_virgin_mary:
    'Natividad de la Bienaventurada Virgen María',
  john_chrysostom_bishop: 'San Juan Crisóstomo, obispo y doctor de la Iglesia',
  exaltation_of_the_holy_cross: 'Exaltación de la Santa Cruz',
  our_lady_of_sorrows: 'Bienaventurada Virgen María de los Dolores',
  cornelius_i_pope_and_cyprian_of_carthage_bishop_martyrs:
    'Santos Cornelio, papa, y Cipriano, obispo, mártires',
  andrew_kim_tae_gon_priest_paul_chong_ha_sang_and_companions_martyrs:
    'Santos Andrés Kim Taegon, presbítero, Pablo Chong Hasang y compañeros, mártires',
  matthew_apostle: 'San Mateo, apóstol y evangelista',
  pius_francesco_forgione_priest: 'San Pío de Pietrelcina, presbítero',
  vincent_de_paul_priest: 'San Vicente de Paúl, presbítero',
  michael_gabriel_and_raphael_archangels:
    'Santos Arcángeles Miguel, Gabriel y Rafael',
  jerome_of_stridon_priest: 'San Jerónimo, presbítero y doctor de la Iglesia',

  // October to December
  therese_of_the_child_jesus_and_the_holy_face_of_lisieux_virgin:
    'Santa Teresa del Niño Jesús, virgen y doctora de la Iglesia',
  holy_guardian_angels: 'Santos Ángeles Custodios',
  francis_of_assisi: 'San Francisco de Asís',
  our_lady_of_the_rosary: 'Bienaventurada Virgen María del Rosario',
  our_lady_of_the_pillar: 'Bienaventurada Virgen María del Pilar',
  teresa_of_jesus_of_avila_virgin:
    'Santa Teresa de Jesús, virgen y doctora de la Iglesia',
  ignatius_of_antioch_bishop: 'San Ignacio de Antioquía, obispo y mártir',
  luke_evangelist: 'San Lucas, evangelista',
  simon_and_jude_apostles: 'Santos Simón y Judas, apóstoles',
  all_saints: 'Todos los Santos',
  commemoration_of_all_the_faithful_departed:
    'Conmemoración de todos los fieles difuntos',
  charles_borromeo_bishop: 'San Carlos Borromeo, obispo',
  peter_poveda_and_innocent_of_mary_immaculate_canoura_priests_and_companions_martyrs:
    'Santos Pedro Poveda e Inocencio de la Inmaculada, presbíteros, y compañeros, mártires',
  dedication_of_the_lateran_basilica: 'Dedicación de la basílica de Letrán',
  leo_i_the_great_pope: 'San León Magno, papa y doctor de la Iglesia',
  martin_of_tours_bishop: 'San Martín de Tours, obispo',
  josaphat_kuntsevych_bishop: 'San Josafat, obispo y mártir',
  elizabeth_of_hungary_religious: 'Santa Isabel de Hungría, religiosa',
  presentation_of_the_blessed_virgin_mary:
    'Presentación de la Bienaventurada Virgen María',
  cecilia_of_rome_virgin: 'Santa Cecilia, virgen y mártir',
  andrew_dung_lac_priest_and_companions_martyrs:
    'Santos Andrés Dung-Lac, presbítero, y compañeros, mártires',
  andrew_apostle: 'San Andrés, apóstol',
  francis_xavier_priest: 'San Francisco Javier, presbítero',
  ambrose_of_milan_bishop: 'San Ambrosio, obispo y doctor de la Iglesia',
  immaculate_conception_of_the_blessed_virgin_mary:
    'Inmaculada Concepción de la Bienaventurada Virgen María',
  lucy_of_syracuse_virgin: 'Santa Lucía, virgen y mártir',
  john_of_the_cross_priest:
    'San Juan de la Cruz, presbítero y doctor de la Iglesia',
  stephen_the_first_martyr: 'San Esteban, protomártir',
  john_apostle: 'San Juan, apóstol y evangelista',
  holy_innocents_martyrs: 'Santos Inocentes, mártires',
};
