// Jest setup that makes every run of a property test try the same values.
require('fast-check').configureGlobal({ seed: Number(process.env.FAST_CHECK_SEED ?? 1) });
