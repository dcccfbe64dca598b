const SELECTOR = '[role=checkbox], [role=radio], [role=switch], [role=tab]';

/** A phone presses any focused control on Space. react-native-web does so for buttons only. */
export const enableSpaceKey = () =>
  document.addEventListener(
    'keydown',
    event => {
      if (event.key === ' ' && event.target.matches(SELECTOR)) {
        event.preventDefault();
        event.target.click();
      }
    },
    { capture: true },
  );
