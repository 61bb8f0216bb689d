/** A textarea keeps a fixed row count unless the CSS property field-sizing is "content". */
export const AUTO_GROW_PROPS = { multiline: true, style: { fieldSizing: 'content' } };
