export * from './event-map';
export * from './flat-view';
export * from './tile-area';
