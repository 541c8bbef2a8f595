import { servePictures } from './servePictures';

servePictures(({ source }) => (source instanceof Blob ? createImageBitmap(source) : source));
