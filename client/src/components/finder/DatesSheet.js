import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { setYear } from 'date-fns/setYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { ScrollView, Text, View } from 'react-native';
// The package's index would bring its agenda and timeline too.
import Calendar from 'react-native-calendars/src/calendar';
import { datesSheetStyles as styles } from '../../styles/finder';
import { text } from '../../theme';
import { formatDateRange } from '../../utils/format';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { CalendarDay } from './CalendarDay';

const FIRST_YEAR = 1990;
const CALENDAR_THEME = { weekVerticalMargin: 0 };
const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** To a screen reader, the calendar's own header is a slider without a name. */
function Weekdays() {
  return (
    <View style={styles.weekdays} aria-hidden>
      {WEEKDAYS.map((day) => (
        <Text key={day} style={styles.weekday} numberOfLines={1} adjustsFontSizeToFit>
          {day}
        </Text>
      ))}
    </View>
  );
}

const isoDate = (date) => format(date, 'yyyy-MM-dd');

function markDays(month, range) {
  const dates = eachDayOfInterval({ start: month, end: endOfMonth(month) }).map(isoDate);
  const inside = dates.filter((date) => range && date >= range.startDate && date <= range.endDate);
  const markDay = (date) => ({ selected: true, isEnd: Object.values(range).includes(date) });
  return Object.fromEntries(inside.map((date) => [date, markDay(date)]));
}

/** A range from two taps in either order, or a whole month or year from one. */
export function DatesSheet({ range: given, onChoose, onClose }) {
  const today = new Date();
  const [month, setMonth] = useState(startOfMonth(given ? parseISO(given.startDate) : today));
  const [{ range, firstTap }, setChoice] = useState({ range: given });
  const year = month.getFullYear();
  const years = Array.from(
    { length: today.getFullYear() - FIRST_YEAR + 1 },
    (_, back) => today.getFullYear() - back,
  );
  const turnTo = (next) => setMonth(next > today ? startOfMonth(today) : next);
  const take = (startDate, endDate) => setChoice({ range: { startDate, endDate } });

  function tap({ dateString: date }) {
    if (firstTap) take(...[firstTap, date].sort());
    else setChoice({ range: { startDate: date, endDate: date }, firstTap: date });
  }

  function finish() {
    onChoose(range);
    onClose();
  }

  return (
    <Sheet
      title={firstTap ? 'Tap the last day' : 'When was it?'}
      onClose={onClose}
      testID="dates-sheet"
    >
      <ScrollView contentContainerStyle={styles.content}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {years.map((each) => (
            <Chip
              key={each}
              label={String(each)}
              selected={each === year}
              onPress={() => turnTo(setYear(month, each))}
            />
          ))}
        </ScrollView>
        <View style={styles.monthBar}>
          <IconButton
            repeats
            icon="chevron-back"
            label="Previous month"
            onPress={() => turnTo(addMonths(month, -1))}
          />
          <Text style={text.heading}>{format(month, 'MMMM yyyy')}</Text>
          <IconButton
            repeats
            icon="chevron-forward"
            label="Next month"
            disabled={addMonths(month, 1) > today}
            onPress={() => turnTo(addMonths(month, 1))}
          />
        </View>
        <Calendar
          initialDate={isoDate(month)}
          maxDate={isoDate(today)}
          markedDates={markDays(month, range)}
          customHeader={Weekdays}
          dayComponent={CalendarDay}
          onDayPress={tap}
          firstDay={1}
          hideExtraDays
          theme={CALENDAR_THEME}
          style={styles.calendar}
        />
        <View style={styles.chips}>
          <Chip
            label={`All of ${format(month, 'MMMM')}`}
            onPress={() => take(isoDate(month), isoDate(endOfMonth(month)))}
          />
          <Chip label={`All of ${year}`} onPress={() => take(`${year}-01-01`, `${year}-12-31`)} />
        </View>
      </ScrollView>
      <Button
        label={
          range ? `Use ${formatDateRange(range.startDate, range.endDate)}` : 'Tap the first day'
        }
        disabled={!range}
        onPress={finish}
        testID="use-dates"
      />
    </Sheet>
  );
}

DatesSheet.propTypes = {
  range: PropTypes.object,
  onChoose: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};
