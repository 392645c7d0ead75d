/** A browser scales only relative units, which is how the preview shows large text. */
export const textSize = (size) => `${size / 16}rem`;

export const SPARE_WIDTH = null;

export const spacingFor = () => 0;
