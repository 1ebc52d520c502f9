import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { MILLISECONDS_PER_DAY, toLocalDate } from '../../../src/domain/calendar';
import { toTimeText, toWallTime } from '../../../src/domain/localTime';
import { Chip } from '../../../src/shared/components/Chip';
import { ChipGroup, type DevSectionProps, OptionGroup } from '../DevSection';

const TIME_ZONES = ['Europe/London', 'America/Los_Angeles', 'Pacific/Kiritimati'];
const STEPS = { '−1 day': -1, '+1 hour': 1 / 24, '+1 day': 1, '+7 days': 7, '+30 days': 30 };

export function ClockSection({ environment }: DevSectionProps): ReactElement {
  const { clock } = environment.standIns;
  const { timeZone } = useStore(clock.state);
  const { day, minuteOfDay } = toWallTime(clock.getNow(), clock.getTimeZone());
  const date = toLocalDate(day);

  function advanceClock(dayCount: number) {
    clock.advance(dayCount * MILLISECONDS_PER_DAY);
    void environment.services.entitlement.refresh();
  }

  return (
    <>
      <ChipGroup
        title="Clock"
        footnote={`${date} ${toTimeText(minuteOfDay)} ${clock.getTimeZone()}`}
      >
        {Object.entries(STEPS).map(([label, dayCount]) => (
          <Chip key={label} label={label} onPress={() => advanceClock(dayCount)} />
        ))}
        {['19:00', '23:59'].map((time) => (
          <Chip key={time} label={time} onPress={() => clock.setLocalTime(`${date}T${time}`)} />
        ))}
        <Chip label="Reset" onPress={() => clock.state.setState(clock.state.getInitialState())} />
      </ChipGroup>
      <OptionGroup
        title="Time zone"
        options={TIME_ZONES}
        selected={timeZone}
        onSelect={clock.setTimeZone}
      />
    </>
  );
}
