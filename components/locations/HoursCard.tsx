import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Location } from '@/apis/generated';
import { AppText, Card } from '@/components/core';
import { spacing } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { buildDailyHoursRows, formatTimeOfDay, formatUpcomingClosedDates } from '@/lib/openingHoursText';
import { formatTimezoneName } from '@/lib/timezoneNames';
import { getLocalTime, getOffsetMinutes } from '@/lib/timezoneOffsets';
import { useTimezoneOffsets } from '@/store/knownLocations';

type HoursCardProps = { location: Location };

const TODAY_TEXT_PROPS = { variant: 'secondaryStrong', color: 'textHeading' } as const;
const OTHER_DAY_TEXT_PROPS = { variant: 'secondary' } as const;

export function HoursCard({ location }: HoursCardProps): ReactElement {
  const { timezone } = location.hours;
  const timezoneOffsets = useTimezoneOffsets(timezone);
  const now = useCurrentTime();
  const localTime = getLocalTime(timezone, timezoneOffsets, now);
  const differsFromDeviceTime = getOffsetMinutes(timezone, timezoneOffsets, now) !== -now.getTimezoneOffset();
  const closedDateLines = formatUpcomingClosedDates(location.closedDates, localTime.date);

  return (
    <Card title={`Hours · ${formatTimezoneName(timezone)}`} style={styles.card}>
      {buildDailyHoursRows(location, localTime).map(({ date, dayLabel, hoursLines, isToday }) => {
        const textProps = isToday ? TODAY_TEXT_PROPS : OTHER_DAY_TEXT_PROPS;
        return (
          <View key={date} accessible style={styles.row}>
            <AppText {...textProps}>{dayLabel}</AppText>
            <AppText {...textProps} style={styles.hours}>
              {hoursLines.join('\n')}
            </AppText>
          </View>
        );
      })}
      {differsFromDeviceTime && (
        <AppText variant="caption">It’s {formatTimeOfDay(localTime.time)} at this store now.</AppText>
      )}
      {closedDateLines.length > 0 && (
        <AppText variant="label" role="heading" style={styles.closedDatesHeading}>
          Upcoming closed dates
        </AppText>
      )}
      {closedDateLines.map((line) => (
        <AppText key={line} variant="secondary">
          {line}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  hours: { flexGrow: 1, textAlign: 'right' },
  closedDatesHeading: { marginTop: spacing.md },
});
