import type { IconName } from '@/components/AppIcon';

/** The first matching pattern wins. */
const ICONS_BY_TITLE_PATTERN: readonly [RegExp, IconName][] = [
  [/smoke|fumes|monoxide/i, 'smoke'],
  [/fire/i, 'fire'],
  [/take-?off/i, 'airplane-alert'],
  [/ditch/i, 'waves'],
  [/gear|tyre|tire|brake/i, 'tire'],
  [/landing|descent/i, 'airplane-landing'],
  [/electric|alternator|generator|battery/i, 'flash-alert'],
  [/radio|comm/i, 'radio-handheld'],
  [/engine (failure|out)|flame-?out/i, 'engine-off'],
  [/\boil\b/i, 'oil'],
  [/engine|power|start/i, 'engine'],
  [/prop/i, 'fan-alert'],
  [/fuel/i, 'gas-station'],
  [/\bic(e|ing)\b/i, 'snowflake-alert'],
  [/spin|loop/i, 'rotate-3d-variant'],
  [/parachute/i, 'parachute'],
  [/door|canopy/i, 'door-open'],
];

export function getScenarioIcon(title: string): IconName {
  return ICONS_BY_TITLE_PATTERN.find(([pattern]) => pattern.test(title))?.[1] ?? 'alert';
}
