export const MAX_ATTACHED_PHOTOS_MB = 20;

/** Tells whether photos of these sizes are small enough, in total, for one e-mail. */
export function canAttachPhotos(photos) {
  const totalBytes = photos.reduce((sum, photo) => sum + photo.sizeBytes, 0);
  return totalBytes <= MAX_ATTACHED_PHOTOS_MB * 1024 * 1024;
}
