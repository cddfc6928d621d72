export { MediaImage } from './MediaImage';
export { PhotoField } from './PhotoField';
export { PhotoStrip } from './PhotoStrip';
export { PictureLine } from './PictureLine';
