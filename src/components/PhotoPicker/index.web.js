// react-native-image-picker's web build loads a stylesheet from a CDN, and decodes all selected files at once.
function openFileChooser(inputProperties) {
  const input = Object.assign(document.createElement('input'), {type: 'file', accept: 'image/*'}, inputProperties);
  // Safari dispatches no change event on a detached input.
  input.hidden = true;
  document.body.append(input);
  return new Promise(resolve => {
    function handleClose() {
      input.remove();
      resolve(Array.from(input.files, file => URL.createObjectURL(file)));
    }
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    input.click();
  });
}

/** A file input needs no permission. */
export async function hasCameraPermission() {
  return true;
}

/** A mobile browser opens the camera. A desktop browser ignores capture, and opens its file chooser. */
export function openCamera() {
  return openFileChooser({capture: 'environment'});
}

export function openGallery(selectionLimit) {
  return openFileChooser({multiple: selectionLimit > 1});
}
