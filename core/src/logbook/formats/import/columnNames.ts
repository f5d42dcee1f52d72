import { normalizeColumnName } from '@chockmark/core/csv/csvColumns';
import { groupItems } from '@chockmark/core/groupItems';
import { foldText } from '@chockmark/core/text/foldText';

import { type CellKind, type Target, TARGET_DEFINITIONS, TARGETS } from './targets';

/** English, German and French spellings by canonical term. The empty term lists the ignored words. */
const SPELLINGS: Record<string, string> = {
  '': 'of the as and de du des d la le et und der davon dont utc z zulu gmt local lt lokal locale hh mm hhmm h dec decimal min mins minutes minuten',
  time: 'times duration hours hour hrs hr zeit dauer stunden std temps duree heure heures uhrzeit hdv',
  count: 'number no nr num nb nbr nombre anzahl anz',
  total: 'tot totals totale gesamt all',
  flight: 'flt flying flown flug vol',
  aircraft: 'ac acft plane airplane aeroplane flugzeug luftfahrzeug lfz avion aeronef appareil',
  registration: 'reg regn rego kennzeichen kennz kennung immatriculation immat callsign',
  type: 'typ muster',
  model: 'modell modele',
  place: 'airport airfield aerodrome ad af apt icao location ort flugplatz platz lieu terrain aeroport',
  departure: 'dep dept depart departed abflug',
  arrival: 'arr arrive arrived arrivee ankunft',
  takeoff: 'takeoffs tko tkof starts fluge fluganzahl decollage decollages',
  landing:
    'landings ldg ldgs lndg lndgs lnd land lands landung landungen atterrissage atterrissages att atterr atterro atterros',
  day: 'tag jour',
  night: 'nite ngt nacht nuit nachtflug',
  block: 'blocks bloc blk chocks brakes',
  pic: 'p1 cdb captain command commander kommandant',
  copilot: 'sic p2 copi copilote kopilot cop fo',
  dual: 'dc put doppelsteuer schulung schulzeit ausbildung double',
  received: 'rcvd recd rec recv',
  instructor: 'cfi fi lehrer fluglehrer instructeur',
  instrument: 'inst instr instruments',
  actual: 'act',
  sim: 'simulated simulator simulateur fstd',
  approach: 'approaches app apps appr apch iap anfluge approche approches',
  name: 'names nom',
  end: 'stop finish ende fin',
  'day landing': 'taglandung taglandungen',
  'night landing': 'nachtlandung nachtlandungen',
  'night time': 'nachtzeit nachtflugzeit',
  'departure place': 'abflugplatz startflugplatz startflughafen abflughafen',
  'arrival place': 'zielplatz zielflugplatz landeflugplatz zielflughafen',
  'tail count': 'tailnumber tailno',
  'total time': 'gesamtzeit gesamtflugzeit',
  'block time': 'blockzeit',
  'flight time': 'flugzeit flugdauer flugstunden flugminuten',
  'aircraft type': 'flugzeugtyp flugzeugmuster',
};

/** Abbreviations and phrases that are one term although they contain a separator. */
const PHRASES: readonly (readonly [RegExp, string])[] = [
  [/\(s\)|\b(?:in|en) (?:minute[ns]|hours|stunden|heures|utc)\b/g, ''],
  [/\ba\/c\b/, 'aircraft'],
  [/\bt\/os?\b|\btake.offs?\b/, 'takeoff'],
  [/\bx.c\b|\b(?:x|cross).?(?:country|ctry|cnty)/, 'xc'],
  [/\bco.pilote?\b|second.in.command|first officer/, 'copilot'],
  [/(?:pilot.)?\bin.command|commandant de bord|verantwortlicher pilot/, 'pic'],
  [/double.commandes?|\bp\/ut\b|\bpu\/t\b|\bp2\/(?:put|dual)\b|\bdual(?:\/| or )p2\b/, 'dual'],
  [/single.engine|\bmonomoteur/, 'se'],
  [/multi.?engine|\bmultimoteur/, 'me'],
  [/full.?stops?/, 'fs'],
  [/touch.{1,5}go(?:es|s)?\b|\bt ?& ?gs?\b/, 'tg'],
];

/**
 * The names of each target besides its label, best first. Word order is irrelevant. Where targets share a
 * name, the earliest one whose kind fits the column's values takes it: `Departure` is a time or a place.
 */
const NAMES: Partial<Record<Target, string>> = {
  date: 'datum, flight date, flugdatum, date time, departure date, day, date dd yy, date dd yyyy',
  blockOff: 'out, block out, block start, departure, atd, off, start, begin',
  takeOff: 'off, airborne, wheels off, flight start, start, startzeit, abflugzeit, launch, time to',
  blockOn: 'in, block in, block end, arrival, ata, parking, on, end',
  landing: 'on, touchdown, wheels on, flight end, landezeit, ankunftszeit',
  engineStart: 'engine on, motor an',
  engineStop: 'engine off, motor aus, shutdown',
  blockMinutes:
    'total flight, total, block, total block, time, logged, tt, hobbs, minutes, minuten, min, mins',
  flightMinutes: 'airborne, air time, flight time',
  picMinutes: 'pic',
  dualMinutes: 'dual received, dual, instruction received, student',
  instructorMinutes: 'dual given, instructor, instruction given, instrument given',
  coPilotMinutes: 'copilot',
  picusMinutes: 'picus, p1us, p1s, p1 u s, p1 s, pic us, icus',
  soloMinutes: 'solo, alleinflug',
  nightMinutes: 'night',
  dayMinutes: 'day',
  ifrMinutes: 'ifr',
  crossCountryMinutes: 'xc, uberland, uberlandflug',
  actualInstrumentMinutes: 'actual instrument, imc, actual, actual ifr, instrument',
  simulatedInstrumentMinutes: 'sim instrument, hood, sim ifr, sim instrument hood',
  multiPilotMinutes: 'multi pilot, mp, mcc, multi crew',
  simulatorMinutes: 'sim, ground sim, sim session, ftd, atd, fnpt',
  singleEngineMinutes: 'se, sp se, single pilot se, sel, asel, sep',
  multiEngineMinutes: 'me, sp me, single pilot me, mel, amel, mep',
  dayPicMinutes: 'day pic, se day pic, me day pic',
  nightPicMinutes: 'night pic, se night pic, me night pic',
  dayDualMinutes: 'day dual, se day dual, me day dual',
  nightDualMinutes: 'night dual, se night dual, me night dual',
  landingCount: 'takeoff landing',
  dayLandingCount: 'day takeoff landing',
  nightLandingCount: 'night takeoff landing',
  dayTakeOffCount: 'day to',
  nightTakeOffCount: 'night to',
  manualFullStopCount: 'fs landing',
  dayFullStopCount: 'day fs landing',
  nightFullStopCount: 'night fs landing',
  dayTouchAndGoCount: 'day tg landing',
  nightTouchAndGoCount: 'night tg landing',
  approachCount: 'approach, instrument approach, ifr approach, approach type',
  hobbsStart: 'hobbs out, hobbs begin',
  hobbsEnd: 'hobbs in',
  tachStart: 'tach out, tachometer start, tacho start',
  tachEnd: 'tach in, tachometer end, tacho end',
  distanceNm: 'dist nm, nm',
  pilotFunction:
    'pilot function, capacity, holder capacity, holder operating capacity, role, position, funktion, fonction, fonction a bord',
  isPilotFlying: 'pf',
  isPilotMonitoring: 'pm',
  isSimulator: 'is sim',
  isComplex: 'complex',
  aircraftClass: 'class, category class, klasse, classe',
  tailNumber: 'registration, tail, aircraft id, ident, identification, call sign, n number, aircraft',
  aircraftType: 'type, type code, icao type, model, make model, make model variant, aircraft',
  departure:
    'departure, origin, adep, route flight from, von, startort, abflugort, startplatz, start, provenance, origine, de',
  arrival:
    'arrival, destination, dest, des, ades, route flight to, nach, landeort, zielort, ankunftsort, landeplatz, ziel, landing, vers, a',
  route: 'flight route, from to, strecke, flugstrecke, trajet, itineraire',
  picName: 'pic, pilot, pilote, flugzeugfuhrer, fuhrer',
  instructorName: 'instructor',
  otherPersonName:
    'copilot, student, passenger, passengers, pax, crew, safety pilot, begleiter, passagier, passager, passagers, eleve',
  simulatorType: 'sim session type',
  simulatorDate: 'sim session date',
  year: 'jahr, annee',
  month: 'monat, mois',
  remarks:
    'remark, remarks endorsements, comments, comment, pilot comments, notes, note, bemerkung, bemerkungen, kommentar, notizen, remarques, observations, commentaire, commentaires',
};

/** Words that a name may have in addition. */
const OPTIONAL_WORDS: Partial<Record<CellKind, string[]>> = {
  clockTime: ['time', 'date time'],
  duration: ['time', 'total', 'total time'],
  count: ['count', 'total'],
  approaches: ['count'],
  text: ['name', 'place'],
  any: ['aircraft'],
};

/** Targets in the order in which they choose their columns. */
export const TARGETS_BY_PRIORITY = [...new Set([...(Object.keys(NAMES) as Target[]), ...TARGETS])];

const TERMS_BY_SPELLING = new Map(
  Object.entries(SPELLINGS).flatMap(([term, spellings]) =>
    spellings.split(' ').map((spelling) => [spelling, term.split(' ')] as const),
  ),
);

/** Returns the sorted canonical terms of `name`: `LDGS_DAY` and `Landungen Tag` both give `day landing`. */
function getTermKey(name: string): string {
  const text = PHRASES.reduce(
    (result, [pattern, term]) => result.replace(pattern, term),
    foldText(
      name
        .replace(/([a-z])([A-Z])/g, '$1 $2')
        .replace(/[_\s]+/g, ' ')
        .replace(/['’]s\b/g, ''),
    ),
  );
  const terms = text.split(/[^a-z0-9]+/).flatMap((word) => TERMS_BY_SPELLING.get(word) ?? word);
  return [...new Set(terms)].sort().join(' ').trim();
}

export interface NameMatch {
  target: Target;
  /** Lower is better. */
  rank: number;
}

function indexNames(): Map<string, NameMatch[]> {
  const matches = TARGETS.flatMap((target) => {
    const { label, kind } = TARGET_DEFINITIONS[target];
    const optionalWords = OPTIONAL_WORDS[kind] ?? [];
    return [label, ...(NAMES[target]?.split(', ') ?? [])]
      .flatMap((name) => [
        name,
        ...(getTermKey(name) ? optionalWords : []).map((words) => `${name} ${words}`),
      ])
      .flatMap((name, rank) =>
        [getTermKey(name), normalizeColumnName(name)].map((key) => ({ key, target, rank })),
      );
  });
  return groupItems(
    matches.filter(({ key }) => key !== ''),
    ({ key }) => key,
  );
}

/** Built on first use, to keep it out of the app's start-up. */
let matchesByKey: Map<string, NameMatch[]> | undefined;

const MAX_NAME_LENGTH = 80;

/** Returns the targets that a column called `name` may supply. */
export function findNameMatches(name: string): NameMatch[] {
  if (name === '' || name.length > MAX_NAME_LENGTH || /^\d/.test(name)) return [];
  matchesByKey ??= indexNames();
  const unnumberedName = name.replace(/^(approach) ?\d+$/i, '$1');
  return [
    ...(matchesByKey.get(getTermKey(unnumberedName)) ?? []),
    ...(matchesByKey.get(normalizeColumnName(unnumberedName)) ?? []),
  ];
}
