import { getTemplates } from '@chockmark/core/checklists/templates';

import { proposePhase, recognizePhase } from './proposePhase';

describe('recognizePhase', () => {
  it.each([
    [
      'preflight-walkaround',
      'Pre-Flight Inspection|Walk-around|Außencheck|Vorflugkontrolle|Visite prévol|Inspección prevuelo',
    ],
    ['before-start', 'BEFORE STARTING ENGINE|Prestart|Vor dem Anlassen|Avant mise en route|Puesta en marcha'],
    ['before-taxi', 'After engine start|Taxi|Nach dem Anlassen|Après mise en route|Después del arranque'],
    [
      'before-take-off',
      'Run-up|Before T/O|Short field takeoff|Vor dem Start|Point d’arrêt|Antes del despegue',
    ],
    ['after-take-off', 'After Take-Off|Enroute climb|Nach dem Start|Après décollage|Ascenso'],
    ['cruise', 'Cruise|En route|Reiseflug|Croisière|Crucero'],
    ['before-landing', 'Pre-landing|Downwind|Vor der Landung|Vent arrière|Aproximación'],
    [
      'after-landing',
      'AFTER LANDING|Runway vacated|Nach der Landung|Après l’atterrissage|Después del aterrizaje',
    ],
    ['descent', 'Descent|Let-down|Sinkflug|Avant descente'],
    ['final', 'Short final|Final approach|Endanflug'],
    ['go-around', 'Balked landing|Missed approach|Durchstarten|Remise des gaz'],
    ['reference', 'V-speeds|Airspeeds for emergency operation|Limitations|Geschwindigkeiten'],
    [
      'emergency',
      'Landing gear will not extend|Abort during take-off|High CHT|Wasserlandung|Nødlanding|Awaria silnika',
    ],
    ['shutdown', 'Securing airplane|Engine shut-down|Abstellen|Arrêt moteur|Parada del motor'],
    [
      'emergency',
      'Engine failure after take-off|Fire during start|Forced landing|In-flight engine shutdown|Landing with a flat main tire|Triebwerksausfall nach dem Start|Notlandung|Panne moteur au décollage|Fallo de motor',
    ],
    [
      'emergency',
      'Landing with gear up|Landing on water|Oil pressure too low|Landung ohne Motorleistung|Anlassen des Triebwerks im Flug|Motorstillstand nach dem Abheben|Beenden des Trudelns|Arrêt moteur en vol|Remise en route en vol|Atterrissage de fortune',
    ],
    ['after-landing', 'Leaving the runway|Nach Verlassen der Piste|Piste libérée'],
    ['go-around', 'Fehlanflug|Atterrissage interrompu'],
    [null, 'Bord de fuite|Notes|Emergency equipment|Fire extinguisher|Normal and emergency checklists'],
  ])('returns %s', (expectedPhase, titles) => {
    expect(titles.split('|').filter((title) => recognizePhase(title) !== expectedPhase)).toEqual([]);
  });

  it('agrees with the phases of the templates', () => {
    const checklists = getTemplates().flatMap((template) => template.checklists);
    const mismatches = checklists.filter(({ title, phase }) => (recognizePhase(title) ?? phase) !== phase);
    expect(mismatches.map(({ title }) => title)).toEqual([]);
  });
});

describe('proposePhase', () => {
  it.each([
    ['Descent', 'En route', null, 'descent', true],
    ['Left wing', 'Preflight', null, 'preflight-walkaround', true],
    ['Display cooling', 'Abnormal procedures', null, 'emergency', true],
    ['Landing', 'Emergencies', null, 'emergency', false],
    ['Photos', '', 'cruise', 'cruise', false],
    ['Photos', '', null, 'before-start', false],
    ['Start', '', 'preflight-walkaround', 'before-start', true],
    ['Start', '', 'before-take-off', 'before-take-off', false],
  ])(
    'gives %j in group %j after %s the phase %s',
    (title, group, previousPhase, phase, isPhaseRecognized) => {
      expect(proposePhase(title, group, previousPhase)).toEqual({ phase, isPhaseRecognized });
    },
  );
});
