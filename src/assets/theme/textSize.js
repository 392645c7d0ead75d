/** Android scales this by the owner's text size. */
export const textSize = (size) => size;

/**
 * Android 15 can draw a label wider than React Native 0.81 measured it, and then drops its last
 * word. A trailing space is measured and need not be drawn, where padding would not widen the line.
 */
export const SPARE_WIDTH = " ";
