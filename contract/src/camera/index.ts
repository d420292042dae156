// An entry of its own, so that the app loads the metadata library only with its upload code.
export * from './camera-colour';
export * from './jpeg-parts';
export * from './with-profile';
