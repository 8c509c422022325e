/** Words that stand for each other. A word may be in several groups: "st" is a street or a saint. */
const GROUPS = [
  // English
  'street st str, road rd, avenue ave av, boulevard blvd bd bld, drive dr, lane ln, court ct',
  'place pl, square sq, terrace ter terr tce, highway hwy, parkway pkwy, freeway fwy, circle cir',
  'expressway expy, turnpike tpke, crescent cres, close cl, gardens gdns, grove gr, trail trl',
  'alley aly, plaza plz pza, heights hts, junction jct, route rte rt, park pk, way wy, point pt',
  'north n, south s, east e, west w, northeast ne, northwest nw, southeast se, southwest sw',
  'saint st, mount mt, fort ft, doctor dr, junior jr, center centre ctr, theater theatre',
  'harbor harbour, university univ uni, hospital hosp, international intl, station stn',
  // Spanish, Catalan and Portuguese
  'avenida avinguda av avda ave, calle carrer c, bulevar boulevard bv bvar br blvr, camino cno',
  'carretera ctra, pasaje psje pje, paseo passeig pg, rambla rbla, plaza placa pl, general gral gen',
  'doctor doutor dr, doctora doutora dra, ingeniero ing, engenheiro eng, arquitecto arq',
  'presidente pte pres, coronel cnel, teniente tte, capitan cap, profesor professor prof',
  'san sao s, santa sta, santo sto, dom dona d, padre pe, rua r, travessa tv trav, largo lg',
  'praca pc pca pr, praceta pct, estrada estr, alameda al',
  // German and French
  'strasse str, platz pl, sankt st, doktor dr, hauptbahnhof hbf, bahnhof bf bhf',
  'rue r, chemin ch, impasse imp, sainte ste, faubourg fbg',
  // Numbered streets, as typed and as spoken
  'first 1st, second 2nd, third 3rd, fourth 4th, fifth 5th, sixth 6th, seventh 7th, eighth 8th',
  'ninth 9th, tenth 10th, eleventh 11th, twelfth 12th, one 1, two 2, three 3, four 4, five 5',
  'six 6, seven 7, eight 8, nine 9, ten 10, eleven 11, twelve 12',
].flatMap((line) => line.split(', ').map((group) => group.split(' ')));

const EQUIVALENTS = new Map<string, string[]>();
for (const group of GROUPS) {
  for (const word of group) {
    const others = group.filter((other) => other !== word);
    EQUIVALENTS.set(word, [...(EQUIVALENTS.get(word) ?? []), ...others]);
  }
}

/** The other ways to write a word. */
export function equivalentsOf(word: string): string[] {
  const listed = EQUIVALENTS.get(word) ?? [];
  if (/^\d+$/.test(word)) return [...listed, ...['st', 'nd', 'rd', 'th'].map((end) => word + end)];
  if (/.str$/.test(word)) return [...listed, `${word}asse`];
  if (/.strasse$/.test(word)) return [word.replace(/asse$/, '')];
  return listed;
}

/** Words that people put in or leave out at will. */
export const SMALL_WORDS = new Set(
  'the of and in at on de del la el los las y da do das dos du des le les am an der im'.split(' '),
);

/** Words that say only that something is a street. "Main" is nearly all of "Main Street". */
export const STREET_WORDS = new Set(
  (
    'street road avenue boulevard drive lane court way close calle avenida bulevar camino ' +
    'carrer avinguda rua strasse rue'
  ).split(' '),
);
