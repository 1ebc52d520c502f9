import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { buildHabit } from '../../../../test/support/builders';
import { renderApp } from '../../../../test/support/renderApp';

test('the back button returns from an earlier day to today', async () => {
  const { user } = await renderApp({ habits: [buildHabit()] });
  await user.press(screen.getByRole('button', { name: 'Previous day' }));
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  expect(screen.getByText('Thursday, 14 January')).toBeOnTheScreen();
});
