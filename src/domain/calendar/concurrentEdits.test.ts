import fc from 'fast-check';

import { addDays } from '../dates/day';
import { createMarkPaidWrites } from './paymentWrites';
import {
  applyItemWrites,
  createBill,
  listEditWrites,
  listOccurrencesUntil,
} from './testing/calendarFixtures';

const RANGE_END = '2028-12-31';
const occurrenceIndex = fc.nat(5);

test('one payment pays one occurrence after any concurrent move of its series', () => {
  fc.assert(
    fc.property(
      fc.record({
        rrule: fc.constantFrom('FREQ=MONTHLY;BYMONTHDAY=15', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=FR'),
        paidIndex: occurrenceIndex,
        movedIndex: occurrenceIndex,
        shiftDayCount: fc.integer({ min: -40, max: 40 }),
        isPaymentFirst: fc.boolean(),
      }),
      ({ rrule, paidIndex, movedIndex, shiftDayCount, isPaymentFirst }) => {
        const items = [createBill({ rrule })];
        const occurrences = listOccurrencesUntil(items, RANGE_END);
        const paid = occurrences[paidIndex];
        const moved = occurrences[movedIndex];
        const payment = createMarkPaidWrites({ items, ref: paid, nowMs: 1 });
        const move = listEditWrites(items, moved, 'future', {
          start: addDays(moved.day, shiftDayCount),
        });

        const writes = isPaymentFirst ? [...payment, ...move] : [...move, ...payment];
        const paidDays = listOccurrencesUntil(applyItemWrites(items, writes), RANGE_END)
          .filter(({ isPaid }) => isPaid)
          .map(({ day }) => day);

        expect(paidDays).toEqual([paid.day]);
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});
