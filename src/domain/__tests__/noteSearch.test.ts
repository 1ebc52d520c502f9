import { TODAY } from '../../../test/support/builders';
import { toDayIndex } from '../calendar';
import { buildNoteIndex, searchNotes } from '../noteSearch';

const today = toDayIndex(TODAY);
const notes = new Map([
  [today - 2, 'Mañana en el café (50%)'],
  [today, 'Cafe again'],
  [today + 1, 'Café tomorrow'],
]);
const index = buildNoteIndex(notes, today);

it('returns matching days up to today, latest first', () => {
  expect(searchNotes(index, 'CAFÉ')).toEqual([today, today - 2]);
});

it('needs every word, in any order', () => {
  expect(searchNotes(index, ' cafe  manana ')).toEqual([today - 2]);
});

it('treats punctuation as plain text', () => {
  expect(searchNotes(index, '(50%')).toEqual([today - 2]);
});
