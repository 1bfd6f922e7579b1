import { layOutDay } from './layOutDay';
import { createAppointment, listOccurrencesUntil } from './testing/calendarFixtures';

function layOutTimes(...times) {
  const items = times.map(([start, end], index) =>
    createAppointment({ id: `item-${index}`, start: `2027-01-${start}`, end: `2027-01-${end}` }),
  );
  return layOutDay(listOccurrencesUntil(items, '2027-01-31'), '2027-01-15', 30);
}

function getColumns(blocks) {
  return blocks.map(({ columnIndex, columnCount }) => `${columnIndex + 1}/${columnCount}`);
}

test('consecutive appointments each take the full width', () => {
  const blocks = layOutTimes(['15T09:00', '15T10:00'], ['15T10:00', '15T11:00']);

  expect(getColumns(blocks)).toEqual(['1/1', '1/1']);
});

test('overlapping appointments share the width and reuse a free column', () => {
  const blocks = layOutTimes(
    ['15T09:00', '15T12:00'],
    ['15T09:30', '15T10:30'],
    ['15T11:00', '15T11:30'],
  );

  expect(getColumns(blocks)).toEqual(['1/2', '2/2', '2/2']);
});

test('short appointments whose minimum blocks overlap share the width', () => {
  const blocks = layOutTimes(['15T09:00', '15T09:05'], ['15T09:10', '15T09:15']);

  expect(getColumns(blocks)).toEqual(['1/2', '2/2']);
});

test('an appointment from the previous night starts at midnight', () => {
  expect(layOutTimes(['14T22:00', '15T02:00'])).toMatchObject([{ startMinute: 0, endMinute: 120 }]);
});
