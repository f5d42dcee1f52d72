import complexSingle from './complex-single.json';
import lightSport from './light-sport.json';
import multiEngine from './multi-engine.json';
import singleEngine from './single-engine.json';
import tailwheel from './tailwheel.json';
import turboprop from './turboprop.json';

/** The template files in display order. The bundler needs a static import of each. */
export const TEMPLATE_FILES: readonly unknown[] = [
  singleEngine,
  complexSingle,
  multiEngine,
  lightSport,
  tailwheel,
  turboprop,
];
