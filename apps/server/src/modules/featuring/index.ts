export { setFeatured, unfeature } from './editing';
export { moveFeatureEnds } from './ending';
export { shelfRows } from './reading';
