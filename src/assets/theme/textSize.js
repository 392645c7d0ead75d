/** Android scales this by the owner's text size. */
export const textSize = (size) => size;
