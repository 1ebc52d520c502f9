import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../../../test/support/renderApp';

/** Opens the editor over Today: for the first of `options.habits`, or else for a new habit. */
export async function openEditor({ draft, ...options } = {}) {
  const app = await renderApp(options);
  await app.navigate('HabitEditor', { habitId: options.habits?.[0].id, draft });

  const pressRole = (role) => (name) => app.user.press(screen.getByRole(role, { name }));
  return {
    ...app,
    press: pressRole('button'),
    choose: pressRole('radio'),
    toggle: pressRole('checkbox'),
    save: () => pressRole('button')('Save'),
    async enterText(label, text) {
      fireEvent.changeText(screen.getByLabelText(label), text);
      await advanceTime();
    },
    async setSwitch(label, isOn) {
      fireEvent(screen.getByRole('switch', { name: label }), 'valueChange', isOn);
      await advanceTime();
    },
    listHabits: () => app.store.getState().summaries.map(({ habit }) => habit),
    listReminderTimes: () => [...app.store.getState().reminderTimesByHabitId.values()].flat(),
    getRouteName: () => app.navigationRef.getCurrentRoute().name,
  };
}
