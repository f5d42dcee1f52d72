/** The airborne phases that have a checklist, in their order within a circuit. */
export const OFFERED_PHASES = ['afterTakeoff', 'cruise', 'descent', 'approach', 'final'] as const;
export type OfferedPhase = (typeof OFFERED_PHASES)[number];

export type PromptEventBody =
  /** A leg begins. It repeats if the previous movement led to no take-off. */
  | { type: 'block-off'; isFirstLeg: boolean }
  /** `firstTakeOffMs` is the leg's first take-off, or null if that was not observed. */
  | { type: 'lift-off'; isTouchAndGo: boolean; firstTakeOffMs: number | null }
  /** The latest lift-off was ground travel, a receiver fault or an undone tap. */
  | { type: 'take-off-retracted'; isFirstTakeOff: boolean }
  /** Any phase can be skipped. `approach` can repeat within a circuit. */
  | { type: 'phase-offered'; phase: OfferedPhase }
  /** An offer of `approach` follows at once, and another one on the next downwind leg or descent. */
  | { type: 'go-around' }
  /** The aircraft has climbed away from the circuit or left it. */
  | { type: 'approach-abandoned' }
  /** A stop-and-go that is recognised only in the following climb gives a `lift-off` alone. */
  | { type: 'full-stop' }
  /** The aircraft has landed and taxied back to the start of the runway. */
  | { type: 'taxi-back' }
  | { type: 'block-on' }
  /** The latest block-on was a hold or an undone tap, so its leg continues. */
  | { type: 'block-on-retracted' }
  /** The system clock has jumped by `shiftMs`, which must be added to every stored system time. */
  | { type: 'clock-changed'; shiftMs: number };

/** What the cockpit reacts to at once. `timeMs` is the time of detection. All times follow the system clock. */
export type PromptEvent = PromptEventBody & { timeMs: number };
