/** Speeds are airspeeds. */
export interface AircraftPerformance {
  liftOffSpeedKt: number;
  approachSpeedKt: number;
  cruiseSpeedKt: number;
  climbFpm: number;
}

export const AIRCRAFT_PERFORMANCE = {
  microlight: { liftOffSpeedKt: 40, approachSpeedKt: 48, cruiseSpeedKt: 65, climbFpm: 500 },
  trainer: { liftOffSpeedKt: 55, approachSpeedKt: 65, cruiseSpeedKt: 105, climbFpm: 700 },
  twin: { liftOffSpeedKt: 85, approachSpeedKt: 95, cruiseSpeedKt: 170, climbFpm: 1300 },
  jet: { liftOffSpeedKt: 115, approachSpeedKt: 125, cruiseSpeedKt: 250, climbFpm: 2500 },
} satisfies Record<string, AircraftPerformance>;
