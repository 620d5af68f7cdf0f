/**
 * A `focusin` listener that takes the focus off a clicked button, as on a touch screen.
 * The browser otherwise warns each time that a sheet or screen hides the focused button.
 */
export function blurClickedControl({ target }) {
  if (!target.matches('input, textarea, :focus-visible')) {
    target.blur();
  }
}
