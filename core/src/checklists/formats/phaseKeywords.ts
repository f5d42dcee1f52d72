import type { ChecklistPhase } from '@chockmark/core/checklists/checklist';

/*
 * Each list holds regular expression alternatives in English, German, French and Spanish. They match
 * whole words of a title in lower case, without accents and with single spaces for punctuation.
 */

/** Words for the emergency category as a whole. */
export const EMERGENCY_CATEGORY_KEYWORDS = [
  'emergenc(y|ies)|emer|abnormals?|non normal|memory items',
  'notverfahren|notfall(verfahren|checklisten?|e)?',
  'urgences?|secours|anormale?s?',
  'emergencias?',
];

/** Contain an emergency keyword, but belong to normal operation. */
export const NON_EMERGENCY_KEYWORDS = [
  '(emergency|failure) (equipment|brief(ing)?|locator)|fire (extinguisher|(warning |detector )?test)|(overspeed|feather) (governor )?(test|check)',
  'normal (and |abnormal )*emergency|emergency (and )?normal',
  'normal (und )?notverfahren',
];

/** The first matching entry applies, so "after landing" precedes "landing". */
export const PHASE_KEYWORDS: readonly (readonly [ChecklistPhase, readonly string[]])[] = [
  [
    'emergency',
    [
      ...EMERGENCY_CATEGORY_KEYWORDS,
      'fires?|smoke|fumes|fail(ures?|s|ed)?|malfunctions?|faults?|inoperative|loss|lost|runaway|overspeed|overheat|blocked|blockage',
      'forced|precautionary|ditching|(gear up|wheels up|power off) landing|flat( \\w+)? t[iy]re|without( \\w+)? (power|control)',
      'engine out|efato|oei|single engine (approach|landing|go around)|feather(ing)?|rough(ness)?|glide$',
      'restart|(air|hung) ?start|(start|shut ?down) in flight|in ?flight (engine )?(start|shut ?down)',
      'inadvertent|icing|spins?|spiral|upset|evacuation|monoxide|mayday|parachute|door open|open door',
      '(low|high) (oil|fuel|volts|voltage|vacuum)|over ?voltage|discharge|excessive',
      'not(land|wasser|abstieg|sink|ausf)\\w*|\\w*(brand|ausfall|storung(en)?|verlust)|feuer|rauch|trudeln|\\w*vereisung|sicherheitslandung|wiederanlassen',
      'pannes?|feu|incendie|fumee|amerrissage|atterrissage force|givrage|vrille|redemarrage',
      'fall[ao]s?|fuego|incendio|humo|amerizaje|forzoso|engelamiento|barrena|perdida|parada de motor en vuelo',
      '(rejected|aborted) take ?off|startabbruch',
    ],
  ],
  [
    'after-landing',
    [
      '(after|post) ?landing|runway vacated|clear of (the )?runway|taxi (in|to parking)',
      'nach (der )?landung',
      'apres (l )?atterrissage|piste degagee',
      '(despues del?|tras( el)?) aterriza(je|r)|pista libre',
    ],
  ],
  [
    'shutdown',
    [
      'shut(ting)? ?down|securing|secure|parking|(post|after) ?flight|engine stop|stopping|tie ?down',
      'abstellen|parken|nach (dem )?flug',
      'arret|stationnement|apres (le )?vol',
      'parada|apagado|estacionamiento|post ?vuelo',
    ],
  ],
  [
    'after-take-off',
    [
      '(after|post) ?(take ?off|t o|departure)|climb(out)?',
      'nach (dem )?(start|abheben|abflug)|steigflug',
      'apres (le )?decollage|montee',
      '(despues del?|tras( el)?) despeg(ue|ar)|ascenso',
    ],
  ],
  [
    'before-landing',
    [
      '(pre)?landings?|ldg|descent|approach|arrival|downwind|finals?$|re ?join|go around|bumf\\w+|gumps?',
      'landung|landen|\\w*anflug|sinkflug',
      'atterrissage|approche|descente|vent arriere|finale',
      'aterriza(je|r)|aproximacion|descenso|viento en cola',
    ],
  ],
  [
    'before-take-off',
    [
      '(pre)?take ?offs?|t o|run ?up|line ?up|power checks?|ground check|vital actions|holding point|departure',
      'vor (dem )?start|abflug|startcheck|rollhalt|standlauf|abbremsen',
      'decollage|essais? moteur|point (fixe|d attente)|alignement',
      'despeg(ue|ar)|prueba del? motor|punto de espera',
    ],
  ],
  [
    'before-taxi',
    [
      '(after|post) ?(engine )?start(ing| ?up)?|taxi(ing)?|taxying|warm ?up',
      'nach (dem )?(anlassen|motorstart|triebwerkstart)|rollen|warmlaufen',
      'apres (la |le )?(mise en (route|marche)|demarrage)|roulage',
      '(despues del?|tras)( la| el)? (arranque|arrancar|puesta en marcha)|rodaje',
    ],
  ],
  [
    'before-start',
    [
      '(pre)?start(ing| ?up)?|cockpit preparation|(passenger|pax) brief(ing)?',
      'anlassen|motorstart|triebwerkstart',
      'mise en (route|marche)|demarrage',
      'arranque|arrancar|puesta en marcha|encendido',
    ],
  ],
  ['cruise', ['cruis(e|ing)|en ?route|level off|freda|hasell', 'reiseflug', 'croisiere', 'crucero']],
  [
    'preflight-walkaround',
    [
      'pre ?flight|before flight|walk ?a?round|exterior|external|outside|daily inspection',
      'vorflug\\w*|aussen(check|kontrolle)|rundgang|vor (dem )?flug',
      'pre ?vol|exterieure?',
      'pre ?vuelo',
    ],
  ],
];

/** Words that accompany a keyword in a title and say nothing else. */
export const FILLER_KEYWORDS = [
  'check ?lists?|checks?|procedures?|inspection|normal|before|pre|during|in|on|after|and|the|engines?|flight|(short|soft) field|airplane|aircraft|section|\\d+',
  'checklisten?|verfahren|vor|dem|der|des|im|und|flug|motors?',
  'avant|visite|moteur|le|la|l|d|du|en|vol',
  'antes|del?|el|lista|procedimientos|inspeccion|vuelo',
];
