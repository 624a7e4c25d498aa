import {useCopyToDraft} from '../../../prescription/useCopyToDraft';

/** Returns copyCase(remakeReason?), which opens a draft made from labCase. lines and photos must have loaded. */
export function useCopyCase(labCase, {lines, photos}) {
  const copyToDraft = useCopyToDraft();
  return remakeReason => copyToDraft({labCase, lines: lines.data, photos: photos.data, remakeReason});
}
