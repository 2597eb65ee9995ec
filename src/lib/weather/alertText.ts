/** Turns the National Weather Service's hard-wrapped text into sections and paragraphs. */

import { capitalizeFirstLetter } from '@/lib/formatting';

export interface TextBlock {
  kind: 'heading' | 'paragraph' | 'listItem';
  text: string;
}

/** A routing identifier such as "FFWEWX" on the first line. */
const PRODUCT_CODE = /^[A-Z0-9]{6}\n\n/;
/** A blank line, or the line break before a list item or a forecast period such as ".TUE NIGHT...". */
const BLOCK_SEPARATOR = /\n\s*\n|\n(?= *[*-] |\.[A-Z][A-Z ]+\.{3})/;
/** "* WHAT...", ".TONIGHT..." or "HAZARD...", then the section's text. */
const SECTION = /^(?:\* |\.)?([A-Z][A-Z /]{2,39})\.{3}([^]*)$/;
const WEEKDAY = /\b(mon|tue|wed|thu|fri|sat|sun)\b/g;
const LIST_MARKER = /^[*-] /;
/** A headline is enclosed in ellipses. */
const HEADLINE = /^\.{3}([^]*)\.{3}$/;

/** Joins hard-wrapped lines. A blank line stays, as does the break after an entry that ends in "...". */
export function unwrapText(text: string): string {
  return text
    .trim()
    .replace(/[ \r]*\n */g, '\n')
    .replace(/(\w-)\n(?=\w)/g, '$1')
    .replace(/(?<!\n|\.{3})\n(?!\n)/g, ' ');
}

function formatHeading(label: string): string {
  return capitalizeFirstLetter(label.toLowerCase().replace(WEEKDAY, capitalizeFirstLetter));
}

function parseBlock(source: string): TextBlock[] {
  const section = SECTION.exec(source);
  if (section) {
    return [
      { kind: 'heading', text: formatHeading(section[1]) },
      { kind: 'paragraph', text: unwrapText(section[2]) },
    ];
  }
  if (LIST_MARKER.test(source)) return [{ kind: 'listItem', text: unwrapText(source.replace(LIST_MARKER, '')) }];
  return [{ kind: 'paragraph', text: unwrapText(source.replace(HEADLINE, '$1')) }];
}

export function parseAlertText(description: string): TextBlock[] {
  return description
    .replace(PRODUCT_CODE, '')
    .split(BLOCK_SEPARATOR)
    .flatMap((source) => parseBlock(source.trim()))
    .filter((block) => block.text !== '');
}
