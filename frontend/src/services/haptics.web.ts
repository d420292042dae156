// A browser can only buzz, and logs an error if the page has not been tapped first.
export const feelTap = (): void => {};
export const feelTick = (): void => {};
