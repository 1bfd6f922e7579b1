import { useNavigation } from '@react-navigation/native';

import { type DayOrTime, getTimePart } from '../../domain/calendar/dayOrTime';

/** Returns a function that opens the editor on a day, or for an appointment at a time. */
export function useAddItem(): (start: DayOrTime) => void {
  const navigation = useNavigation();
  return (start) => {
    const kind = getTimePart(start) === '' ? undefined : 'appointment';
    navigation.navigate('ItemEditor', { draft: { start, kind } });
  };
}
