import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { Modal } from 'react-native';

import { Chip } from '../../../src/shared/components/Chip';
import { Section } from '../../../src/shared/components/Section';
import { WidgetConfigurationScreen } from '../../../src/widgets/WidgetConfigurationScreen';
import { MEDIUM_WIDGET, SMALL_WIDGET, WidgetGallery } from '../../widgets/WidgetGallery';
import { ChipGroup, type DevSectionProps } from '../DevSection';

type ConfigurableWidget = typeof SMALL_WIDGET | typeof MEDIUM_WIDGET;

export function WidgetSection({ environment }: DevSectionProps): ReactElement {
  const { widgets } = environment.services;
  const update = useSyncExternalStore(widgets.state.subscribe, widgets.state.getState);
  const [editedWidget, setEditedWidget] = useState<ConfigurableWidget | null>(null);
  const closeEditor = () => setEditedWidget(null);

  return (
    <>
      <Section title="Widgets">{update !== null && <WidgetGallery update={update} />}</Section>
      <ChipGroup title="Widget configuration">
        <Chip label="Edit small widget" onPress={() => setEditedWidget(SMALL_WIDGET)} />
        <Chip label="Edit medium widget" onPress={() => setEditedWidget(MEDIUM_WIDGET)} />
      </ChipGroup>
      {editedWidget !== null && (
        <Modal onRequestClose={closeEditor}>
          <WidgetConfigurationScreen
            widgetInfo={editedWidget}
            widgets={widgets}
            setResult={closeEditor}
          />
        </Modal>
      )}
    </>
  );
}
