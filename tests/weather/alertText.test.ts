import { parseAlertText, unwrapText } from '@/lib/weather/alertText';

test.each([
  ['joins wrapped lines', 'Roads will be\nslippery.', 'Roads will be slippery.'],
  ['joins a word broken at its hyphen', 'Floods in low-\nlying areas.', 'Floods in low-lying areas.'],
  ['keeps a blank line', 'Slow down.\n\nStay home.', 'Slow down.\n\nStay home.'],
  ['keeps the lines of a list of areas', 'Kane County...\nWill County...', 'Kane County...\nWill County...'],
  ['accepts CRLF and indentation', 'Roads will be\r\n  slippery.', 'Roads will be slippery.'],
])('unwrapText %s', (_description, text, expected) => {
  expect(unwrapText(text)).toBe(expected);
});

test('turns starred labels into headings', () => {
  expect(parseAlertText('* WHAT...Snow and\nice.\n\n* WHERE...Cook County.')).toEqual([
    { kind: 'heading', text: 'What' },
    { kind: 'paragraph', text: 'Snow and ice.' },
    { kind: 'heading', text: 'Where' },
    { kind: 'paragraph', text: 'Cook County.' },
  ]);
});

test('splits forecast periods that have no blank line between them', () => {
  const texts = parseAlertText('.TONIGHT...Gales.\n.TUE AND WED...Calm.').map((block) => block.text);

  expect(texts).toEqual(['Tonight', 'Gales.', 'Tue and Wed', 'Calm.']);
});

test('turns dashed lines into list items', () => {
  expect(parseAlertText('* ADDITIONAL DETAILS...\n- The river is\nrising.\n- Avoid fords.')).toEqual([
    { kind: 'heading', text: 'Additional details' },
    { kind: 'listItem', text: 'The river is rising.' },
    { kind: 'listItem', text: 'Avoid fords.' },
  ]);
});

test('does not read a negative number as a list item', () => {
  expect(parseAlertText('Wind chills of\n-30.')).toEqual([{ kind: 'paragraph', text: 'Wind chills of -30.' }]);
});

test('removes the product code', () => {
  expect(parseAlertText('FFWLOT\n\nFlooding is likely.')).toEqual([{ kind: 'paragraph', text: 'Flooding is likely.' }]);
});

test('removes the ellipses around a headline', () => {
  expect(parseAlertText('...FOG UNTIL\nNOON...')).toEqual([{ kind: 'paragraph', text: 'FOG UNTIL NOON' }]);
});

test('returns no blocks for an empty description', () => {
  expect(parseAlertText('')).toEqual([]);
});
