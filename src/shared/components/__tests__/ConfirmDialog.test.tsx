import { render, screen, userEvent } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createLocalization } from '../../../i18n/localization';
import { LocalizationContext } from '../../../i18n/LocalizationContext';
import { ThemeProvider } from '../../../theme/ThemeProvider';
import { ConfirmDialog } from '../ConfirmDialog';

const TABLET_METRICS = {
  frame: { x: 0, y: 0, width: 820, height: 1180 },
  insets: { top: 24, bottom: 20, left: 0, right: 0 },
};

function renderDialog({ isBusy = false } = {}) {
  const onCancel = jest.fn();
  const localization = createLocalization({
    languageTags: ['es-ES'],
    uses24HourClock: true,
    firstWeekday: 1,
  });
  render(
    <LocalizationContext value={localization}>
      <SafeAreaProvider initialMetrics={TABLET_METRICS}>
        <ThemeProvider scheme="light">
          <ConfirmDialog
            isVisible
            title="¿Eliminar?"
            confirmLabel="Eliminar"
            isBusy={isBusy}
            onConfirm={jest.fn()}
            onCancel={onCancel}
          />
        </ThemeProvider>
      </SafeAreaProvider>
    </LocalizationContext>,
  );
  return { onCancel };
}

beforeEach(() => jest.useFakeTimers());

test('on a tablet the content is 400 dp wide and stays inside the safe area', () => {
  renderDialog();
  expect(screen.getByTestId('dialog')).toHaveStyle({ width: 400, maxHeight: 1104 });
});

test('a tap on the backdrop cancels', async () => {
  const { onCancel } = renderDialog();
  await userEvent.press(screen.getByLabelText('Cerrar'));
  expect(onCancel).toHaveBeenCalled();
});

test('the backdrop does not cancel while busy', async () => {
  const { onCancel } = renderDialog({ isBusy: true });
  await userEvent.press(screen.getByLabelText('Cerrar'));
  expect(onCancel).not.toHaveBeenCalled();
});
