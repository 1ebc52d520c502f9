import { screen } from '@testing-library/react-native';

import { Square } from '../../src/domain/squares';
import { buildHabit } from '../support/builders';
import { countSquares } from '../support/gridQueries';
import { renderApp } from '../support/renderApp';

test('a daily count habit created in the editor is listed as 0/8', async () => {
  const { user } = await renderApp();

  await user.press(screen.getByRole('button', { name: 'Create' }));
  await user.type(screen.getByLabelText('Name'), 'Water');
  await user.press(screen.getByRole('radio', { name: 'Count' }));
  await user.clear(screen.getByLabelText('Target'));
  await user.type(screen.getByLabelText('Target'), '8');
  await user.press(screen.getByRole('radio', { name: 'Daily' }));
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('button', { name: /^Water, 0\/8,/ })).toBeOnTheScreen();
});

test('eight taps meet a goal of eight, fill the square and start a streak', async () => {
  const water = buildHabit({ name: 'Water', goalType: 'count', target: 8 });
  const { user } = await renderApp({ habits: [water] });
  expect(countSquares(Square.Level4)).toBe(0);

  for (let tapCount = 0; tapCount < 8; tapCount++) {
    await user.press(screen.getByRole('button', { name: 'Add 1 to Water' }));
  }

  expect(screen.getByRole('button', { name: 'Water, 8/8, Streak: 1 day' })).toBeOnTheScreen();
  expect(countSquares(Square.Level4)).toBe(1);
});
