// Jest gives a worker 500 ms to end, and V8 can take longer to free the heaps of its test files.
// This skips that. A timer or socket that a test left open still holds the worker, and is reported.
process.once('beforeExit', () => process.exit());
