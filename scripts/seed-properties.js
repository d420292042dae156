// A fixed seed keeps property tests repeatable; set SEED to try other inputs.
require('fast-check').configureGlobal({
  seed: Number(process.env.SEED ?? 412),
});
