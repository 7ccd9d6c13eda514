const BASE64_JPEG =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAv/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AT//Z';

/** A gray JPEG of 8 by 8 pixels. */
export const PLACEHOLDER_JPEG = new Uint8Array(Buffer.from(BASE64_JPEG, 'base64'));
