export const CAN_SHARE_PDF = false;

const FRAME_ID = 'print-frame';

function loadFrame(html) {
  // The previous frame remains when the browser does not dispatch afterprint.
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  // allow-scripts is omitted, so html cannot execute code. print() requires both listed tokens.
  frame.setAttribute('sandbox', 'allow-modals allow-same-origin');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  return new Promise(resolve => {
    frame.addEventListener('load', () => resolve(frame));
    document.body.append(frame);
  });
}

/** Opens the browser's print dialog for paperSize 'a4' or 'letter', after the images in html have loaded. */
export async function printHtml({html, paperSize}) {
  const frame = await loadFrame(html);
  const pageStyle = frame.contentDocument.createElement('style');
  pageStyle.textContent = `@page {size: ${paperSize}}`;
  frame.contentDocument.head.append(pageStyle);
  frame.contentWindow.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow.print();
}

// A browser creates PDFs only through its print dialog.
export const sharePdf = printHtml;
