/** A browser reads out the roles "alert" and "status" by itself. */
export const announce = () => {};

export function moveFocusTo(element) {
  element.tabIndex = -1;
  element.style.outline = "none";
  element.focus();
}
