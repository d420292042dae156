const tasks = new Map();

export const defineTask = (name, run) => void tasks.set(name, run);

/** As when the system wakes the app for it. */
export const runTask = (name, data?) => tasks.get(name)({ data, error: null });
