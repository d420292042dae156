export * from './event-map';
export * from './tile-area';
