export { alertAppearances, AlertMarker, summarizeAlerts } from './AlertMarker';
export { ProductRow } from './ProductRow';
export { ProductRowSkeleton } from './ProductRowSkeleton';
export { ProductThumbnail } from './ProductThumbnail';
export { RatingLine } from './RatingLine';
export { ScoreDial } from './ScoreDial';
export { SealDots } from './SealDots';
