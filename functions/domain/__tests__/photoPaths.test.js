import {getCaseIdFromPath, getPhotoPath, getThumbnailPath} from '../photoPaths.js';

describe('getThumbnailPath', () => {
  it('is beside the photo', () => {
    expect(getThumbnailPath(getPhotoPath('case-1', 'photo-1'))).toBe('cases/case-1/photo-1.thumbnail.jpg');
  });
});

describe('getCaseIdFromPath', () => {
  it.each(['cases/case-1/photo.jpg', 'cases/case-1/photo.thumbnail.jpg'])('finds the case of %s', storagePath => {
    expect(getCaseIdFromPath(storagePath)).toBe('case-1');
  });

  it.each([
    '',
    'cases/case-1/',
    'cases/case-1/..',
    'cases/case-1/../case-2/photo.jpg',
    '/cases/case-1/photo.jpg',
    'users/case-1/photo.jpg',
  ])('rejects %j', storagePath => {
    expect(getCaseIdFromPath(storagePath)).toBeNull();
  });
});
