import { type ReactElement, useEffect, useState, useSyncExternalStore } from 'react';
import type { WidgetConfigurationScreenProps } from 'react-native-android-widget';
import { ActivityIndicator } from 'react-native-paper';

import { useLocalization } from '../i18n/LocalizationContext';
import type { WidgetsService } from '../services/widgets/widgetsService';
import { AppLogo } from '../shared/components/AppLogo';
import { Button } from '../shared/components/Button';
import { EmptyState } from '../shared/components/EmptyState';
import { IconButton } from '../shared/components/IconButton';
import { Screen, TabHeader } from '../shared/components/Screen';
import { Text } from '../shared/components/Text';
import { HabitChoiceList } from './HabitChoiceList';
import { MAX_LIST_HABIT_COUNT } from './widgetKinds';

interface ConfigurationScreenProps extends Pick<WidgetConfigurationScreenProps, 'setResult'> {
  widgetInfo: Pick<WidgetConfigurationScreenProps['widgetInfo'], 'widgetId' | 'widgetName'>;
  widgets: Pick<WidgetsService, 'state' | 'refresh' | 'selectHabits'>;
}

/** Android opens this screen, outside the app's navigation, when a widget is placed or edited. */
export function WidgetConfigurationScreen(props: ConfigurationScreenProps): ReactElement {
  const { widgetInfo, setResult, widgets } = props;
  const { widgetId, widgetName } = widgetInfo;
  const { t } = useLocalization();
  const update = useSyncExternalStore(widgets.state.subscribe, widgets.state.getState);
  const [editedIds, setEditedIds] = useState<string[] | null>(null);
  const [status, setStatus] = useState<'idle' | 'saving' | 'failed'>('idle');

  useEffect(() => {
    widgets.refresh().catch(() => setStatus('failed'));
  }, [widgets]);

  const limit = widgetName === 'HabitListWidget' ? MAX_LIST_HABIT_COUNT : 1;
  const habits = update?.snapshot.habits ?? [];
  const selectedIds = (editedIds ?? update?.selections[widgetId] ?? []).filter((habitId) =>
    habits.some(({ id }) => id === habitId),
  );

  function saveSelection() {
    setStatus('saving');
    widgets.selectHabits(widgetId, selectedIds).then(
      () => setResult('ok'),
      () => setStatus('failed'),
    );
  }

  function renderContent() {
    if (update === null) {
      return status === 'idle' && <ActivityIndicator aria-label={t('common.loading')} />;
    }
    if (update.content !== null && habits.length > 0) {
      return (
        <HabitChoiceList
          habits={habits}
          limit={limit}
          selectedIds={selectedIds}
          onChange={setEditedIds}
        />
      );
    }
    const isLocked = update.content === null;
    return (
      <EmptyState
        picture={<AppLogo size={64} />}
        title={t(isLocked ? 'widgets.openApp' : 'widgets.noHabits')}
        message={t(`widgets.configuration.${isLocked ? 'lockedMessage' : 'noHabitsMessage'}`)}
      />
    );
  }

  const header = (
    <TabHeader
      title={t(`widgets.configuration.${limit === 1 ? 'oneTitle' : 'severalTitle'}`)}
      actions={
        <IconButton icon="close" label={t('common.cancel')} onPress={() => setResult('cancel')} />
      }
    />
  );
  const footer = (
    <>
      {status === 'failed' && (
        <Text role="alert" tone="dangerText" isCentred>
          {t('common.saveFailed')}
        </Text>
      )}
      <Button
        label={t('common.save')}
        onPress={saveSelection}
        isDisabled={update === null}
        isBusy={status === 'saving'}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {renderContent()}
    </Screen>
  );
}
