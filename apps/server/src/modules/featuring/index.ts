export { setFeatured, unfeature } from './editing';
export { moveFeatureEnds } from './ending';
export { ON_SHELF, shelfRows } from './reading';
