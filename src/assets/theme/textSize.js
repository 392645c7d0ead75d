/** Android scales this by the owner's text size. */
export const textSize = (size) => size;

/**
 * Android 15 can draw a label wider than React Native 0.81 measured it, and then drops its last
 * word. A trailing space makes the measured width larger. Padding would not help, as it does not
 * widen the line itself.
 */
export const SPARE_WIDTH = " ";

/**
 * React Native 0.81 caches a text's measurements by its style, and would keep them after the phone's
 * font size changes. This spacing is too small to see, and makes the style differ at each size.
 */
export const spacingFor = (fontScale) => (fontScale - 1) / 5;
