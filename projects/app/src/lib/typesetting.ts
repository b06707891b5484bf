/** Anything shorter is a figure on a line of its own. */
const SENTENCE_FROM_CHARACTERS = 20;
/** After a figure and before its unit, or between hours and minutes. */
const BINDING_SPACE = /(\d(?= (?:ft|m|kt|km|nm|min|h|s)\b)|\bh(?= \d)) /g;

export function keepUnitsWithFigures(text: string): string {
  return text.length < SENTENCE_FROM_CHARACTERS ? text : text.replace(BINDING_SPACE, '$1\u00a0');
}
