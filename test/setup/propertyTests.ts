import fc from 'fast-check';

const DEFAULT_SEED = 20270107;

fc.configureGlobal({ seed: Number(process.env.PROPERTY_TEST_SEED ?? DEFAULT_SEED) });
