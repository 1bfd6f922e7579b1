import { type Day, diffDays } from '../dates/day';
import { diffFields } from '../sync/writes';
import { type ItemDetails, itemDetailsSchema, type OccurrenceException } from './calendarItem';
import { getDayPart, replaceDay, shiftDays } from './dayOrTime';

export type DetailField = keyof ItemDetails;

const DETAIL_FIELDS = itemDetailsSchema.keyof().options;
export const TIMING_FIELDS: DetailField[] = ['start', 'end', 'allDay', 'timeZone'];
export const AMOUNT_FIELDS: DetailField[] = ['amountMinor', 'currency'];

/** Returns `fields` of `source`. An absent field is `undefined`, so a spread removes it. */
export function pickFields(source: ItemDetails, fields: DetailField[]): Partial<ItemDetails> {
  return Object.fromEntries(fields.map((field) => [field, source[field]]));
}

/** Returns a copy without `undefined` values, which Firestore does not store. */
export function omitUndefined<Value extends object>(value: Value): Value {
  return Object.fromEntries(
    Object.entries(value).filter(([, field]) => field !== undefined),
  ) as Value;
}

/** Lists the changed fields. Timing fields change as a group, and so do amount fields. */
export function listChangedFields(before: ItemDetails, after: ItemDetails): DetailField[] {
  const patch = diffFields(pickFields(before, DETAIL_FIELDS), pickFields(after, DETAIL_FIELDS));
  return DETAIL_FIELDS.filter((field) => {
    const group = [TIMING_FIELDS, AMOUNT_FIELDS].find((fields) => fields.includes(field));
    return (group ?? [field]).some((member) => member in patch);
  });
}

/** Moves the start to `day`, keeping the time of day and the duration. */
export function moveToDay<Details extends ItemDetails>(details: Details, day: Day): Details {
  const moved = { ...details, start: replaceDay(details.start, day) };
  if (details.end !== undefined) {
    moved.end = shiftDays(details.end, diffDays(day, getDayPart(details.start)));
  }
  return moved;
}

export function applyException<Details extends ItemDetails>(
  details: Details,
  exception: OccurrenceException | undefined,
): Details {
  if (exception === undefined) return details;
  const { isDeleted: _isDeleted, removedFields = [], ...overrides } = exception;
  const removals = Object.fromEntries(removedFields.map((field) => [field, undefined]));
  return { ...details, ...removals, ...overrides };
}

/** Returns the exception that turns `scheduled` into `actual`, or undefined if they are equal. */
export function createException(
  scheduled: ItemDetails,
  actual: ItemDetails,
): OccurrenceException | undefined {
  const changedFields = listChangedFields(scheduled, actual);
  if (changedFields.length === 0) return undefined;
  const removedFields = changedFields.filter((field) => actual[field] === undefined);
  return omitUndefined({
    ...pickFields(actual, changedFields),
    removedFields: removedFields.length > 0 ? removedFields : undefined,
  });
}
