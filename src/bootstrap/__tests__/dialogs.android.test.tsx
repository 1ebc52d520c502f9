import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../../test/support/renderApp';

async function openDiscardDialog() {
  const { user, navigate } = await renderApp();
  await navigate('HabitEditor', {});
  await user.type(screen.getByLabelText('Name'), 'Tea');
  await user.press(screen.getByRole('button', { name: 'Close' }));
  return user;
}

test('a screen reader cannot reach the screen under a dialog', async () => {
  await openDiscardDialog();
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('a screen reader reaches the screen again when the dialog closes', async () => {
  const user = await openDiscardDialog();
  await user.press(screen.getByRole('button', { name: 'Keep editing' }));
  await advanceTime();
  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
});
