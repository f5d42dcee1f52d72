import singleEngine from './single-engine.json';

/** The template files in display order. The bundler needs a static import of each. */
export const TEMPLATE_FILES: readonly unknown[] = [singleEngine];
