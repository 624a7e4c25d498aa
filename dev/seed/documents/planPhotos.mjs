import {getPhotoPath} from '../../../functions/domain/photoPaths.js';
import {CANVAS_HEIGHT, CANVAS_WIDTH} from '../illustrations/canvas.mjs';

export function buildPrescriptionPhotos({caseId, photoSvgs = []}, takenAt) {
  return photoSvgs.map((_, index) => ({
    id: `photo-${index}`,
    storagePath: getPhotoPath(caseId, `photo-${index}`),
    width: CANVAS_WIDTH,
    height: CANVAS_HEIGHT,
    uploadState: 'uploaded',
    takenAt: takenAt.toISOString(),
  }));
}

export function buildMessagePhotoFields(caseId, {id, photoSvg}) {
  return photoSvg
    ? {photoPath: getPhotoPath(caseId, id), photoWidth: CANVAS_WIDTH, photoHeight: CANVAS_HEIGHT}
    : {photoPath: null, photoWidth: null, photoHeight: null};
}

/** Lists the files of a case or draft plan as {path, svg, uploaderId}. */
export function listUploads({caseId, dentist, photoSvgs = [], events = []}) {
  const prescriptionPhotos = photoSvgs.map((photoSvg, index) => ({id: `photo-${index}`, photoSvg, actor: dentist}));
  return [...prescriptionPhotos, ...events.filter(event => event.photoSvg)].map(({id, photoSvg, actor}) => ({
    path: getPhotoPath(caseId, id),
    svg: photoSvg,
    uploaderId: actor.userId,
  }));
}
