export { FeaturedToggle } from './FeaturedToggle';
export { useFeatureProducts } from './useFeatureProducts';
