export * from './course-line';
export * from './light';
export * from './location';
export * from './passes';
export * from './plan';
export * from './plan-edits';
export * from './race-watch';
export * from './round';
