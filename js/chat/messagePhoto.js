/** A photo message reaches the server only after its upload. Until then, the outbox reports the upload's state. */
export function getMessagePhoto({id, photoPath, photoWidth, photoHeight}) {
  return {id, storagePath: photoPath, width: photoWidth, height: photoHeight, uploadState: 'uploaded'};
}
