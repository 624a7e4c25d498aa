const ACTIVATED_ROLES = ['checkbox', 'radio', 'tab'];

/** react-native-web activates a control with Space only when its role is button. ARIA expects it for these roles too. */
export function enableSpaceKeyActivation() {
  document.addEventListener('keydown', event => {
    if (event.key === ' ' && ACTIVATED_ROLES.includes(event.target.role)) {
      event.preventDefault();
      if (!event.repeat) {
        event.target.click();
      }
    }
  });
}
