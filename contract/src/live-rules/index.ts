export * from './live-day';
export * from './live-feed';
