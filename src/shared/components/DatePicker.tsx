import type { ReactElement } from 'react';
import { DatePickerModal, en, es, registerTranslation } from 'react-native-paper-dates';

import {
  type DayIndex,
  fromJsDate,
  toDateParts,
  toJsDate,
  type Weekday,
} from '../../domain/calendar';
import { useLocalization } from '../../i18n/LocalizationContext';

registerTranslation('en', en);
registerTranslation('es', es);

interface DatePickerProps {
  isVisible: boolean;
  title: string;
  day: DayIndex;
  minDay?: DayIndex;
  maxDay?: DayIndex;
  firstWeekday: Weekday;
  onConfirm(day: DayIndex): void;
  onDismiss(): void;
}

const YEARS_BACK = 80;
const YEARS_AHEAD = 5;

export function DatePicker(props: DatePickerProps): ReactElement {
  const { isVisible, title, day, minDay, maxDay, firstWeekday, onConfirm, onDismiss } = props;
  const { t, language } = useLocalization();
  const { year } = toDateParts(day);
  return (
    <DatePickerModal
      mode="single"
      visible={isVisible}
      locale={language}
      label={title}
      saveLabel={t('common.done')}
      date={toJsDate(day)}
      validRange={{
        startDate: minDay === undefined ? undefined : toJsDate(minDay),
        endDate: maxDay === undefined ? undefined : toJsDate(maxDay),
      }}
      startYear={year - YEARS_BACK}
      endYear={year + YEARS_AHEAD}
      startWeekOnMonday={firstWeekday === 1}
      onConfirm={({ date }) => (date === undefined ? onDismiss() : onConfirm(fromJsDate(date)))}
      onDismiss={onDismiss}
    />
  );
}
