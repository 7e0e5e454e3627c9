// Most desktop browsers have no share sheet.
export { useCopyText as useShareText } from './useCopyText';
