import { isSameDay } from 'date-fns/isSameDay';
import { StyleSheet } from 'react-native';

import { formatDay } from '../utils/time';
import ListItem from './ListItem';
import SectionLabel from './SectionLabel';

/** The row of `items[index]` in its day's group, below a heading if it is the first of that day. */
export default function DayGroupedItem({ items, index, getTime, now, children }) {
  const time = getTime(items[index]);
  const isOnOtherDay = (other) => !other || !isSameDay(getTime(other), time);
  const isFirstOfDay = isOnOtherDay(items[index - 1]);
  return (
    <>
      {isFirstOfDay && (
        <SectionLabel style={[styles.day, index > 0 && styles.laterDay]}>
          {formatDay(time, now)}
        </SectionLabel>
      )}
      <ListItem isFirst={isFirstOfDay} isLast={isOnOtherDay(items[index + 1])}>
        {children}
      </ListItem>
    </>
  );
}

const styles = StyleSheet.create({
  day: { marginBottom: 8 },
  laterDay: { marginTop: 18 },
});
