export const DEFAULT_DETECTION_SETTINGS = {
  /** Block-off needs this ground speed for `taxiDurationS`. GPS jitter of a parked aircraft stays below it. */
  taxiSpeedKt: 3,
  taxiDurationS: 10,
  /** A take-off needs this ground speed for `takeOffDurationS` and rising altitude, or else a steady climb. */
  takeOffSpeedKt: 40,
  takeOffDurationS: 5,
  /** A full stop needs less than this ground speed for `landingDurationS`. */
  landingSpeedKt: 30,
  landingDurationS: 10,
  /** Recorded touch-and-goes lose at least 18 % of their approach speed, and go-arounds at most 11 %. */
  touchAndGoSpeedLossPercent: 14.5,
  /** A go-around descends below `goAroundHeightFt` above the airfield and then climbs `goAroundClimbFt`. */
  goAroundHeightFt: 500,
  goAroundClimbFt: 300,
  /** A stop of this duration after a landing logs the flight. */
  blockOnDurationS: 120,
  afterTakeOffDelayS: 20,
  /** Cruise is level flight, within `cruiseVerticalSpeedFpm` for `cruiseDurationS`, above this height. */
  cruiseHeightFt: 1500,
  cruiseVerticalSpeedFpm: 200,
  cruiseDurationS: 60,
  /** An approach is a descent of `approachDescentFpm` for `approachDurationS` within this distance. */
  approachDistanceNm: 10,
  approachDescentFpm: 300,
  approachDurationS: 30,
};
export type DetectionSettings = Readonly<typeof DEFAULT_DETECTION_SETTINGS>;

export interface AdjustableThreshold {
  name: keyof DetectionSettings;
  /** Displayed to the pilot, like `unit`. */
  label: string;
  unit: string;
  min: number;
  max: number;
  step: number;
}

export const ADJUSTABLE_THRESHOLDS: readonly AdjustableThreshold[] = [
  { name: 'takeOffSpeedKt', label: 'Take-off above', unit: 'kt', min: 25, max: 80, step: 5 },
  { name: 'landingSpeedKt', label: 'Landed below', unit: 'kt', min: 15, max: 50, step: 5 },
  { name: 'blockOnDurationS', label: 'On block after standing for', unit: 's', min: 60, max: 600, step: 30 },
  {
    name: 'afterTakeOffDelayS',
    label: 'After-take-off checklist after',
    unit: 's',
    min: 10,
    max: 90,
    step: 5,
  },
  { name: 'cruiseHeightFt', label: 'Cruise checklist above', unit: 'ft', min: 500, max: 5000, step: 250 },
  {
    name: 'approachDistanceNm',
    label: 'Before-landing checklist within',
    unit: 'nm',
    min: 4,
    max: 15,
    step: 1,
  },
];

/** Without this hysteresis, one ground speed could satisfy both the take-off and the landing rule. */
const MIN_SPEED_HYSTERESIS_KT = 5;

/** Applies the `overrides` that name an adjustable threshold, each clamped to its range. */
export function resolveDetectionSettings(overrides: Record<string, number>): DetectionSettings {
  const settings = { ...DEFAULT_DETECTION_SETTINGS };
  for (const { name, min, max } of ADJUSTABLE_THRESHOLDS) {
    const value = overrides[name];
    if (value !== undefined && Number.isFinite(value)) settings[name] = Math.min(max, Math.max(min, value));
  }
  settings.landingSpeedKt = Math.min(
    settings.landingSpeedKt,
    settings.takeOffSpeedKt - MIN_SPEED_HYSTERESIS_KT,
  );
  return settings;
}
