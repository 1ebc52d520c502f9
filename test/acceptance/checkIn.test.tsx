import { screen } from '@testing-library/react-native';

import { buildHabit } from '../support/builders';
import { renderApp } from '../support/renderApp';

test('eight taps meet a goal of eight', async () => {
  const water = buildHabit({ name: 'Water', goalType: 'count', target: 8 });
  const { user } = await renderApp({ habits: [water] });

  for (let tapCount = 0; tapCount < 8; tapCount++) {
    await user.press(screen.getByRole('button', { name: 'Add 1 to Water' }));
  }

  expect(screen.getByRole('button', { name: 'Water, 8/8, Streak: 1 day' })).toBeOnTheScreen();
});
