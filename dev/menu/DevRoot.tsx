import { type ComponentType, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { AppProviders } from '../../src/bootstrap/AppProviders';
import { Icon } from '../../src/shared/components/Icon';
import { IconButton } from '../../src/shared/components/IconButton';
import { Screen, TabHeader } from '../../src/shared/components/Screen';
import { Touchable } from '../../src/shared/components/Touchable';
import { COLOURS, RADIUS, SPACING, SWATCHES } from '../../src/theme/tokens';
import type { DevEnvironment } from '../createDevEnvironment';
import { ClockSection } from './sections/ClockSection';
import { CloudSection } from './sections/CloudSection';
import { NotificationSection } from './sections/NotificationSection';
import { SeedSection } from './sections/SeedSection';
import { StoreSection } from './sections/StoreSection';
import { WidgetSection } from './sections/WidgetSection';

/** Returns the app with a handle on its left edge that opens the dev menu. */
export function createDevRoot(environment: DevEnvironment): ComponentType {
  const { Root } = environment;
  const app = <Root />;

  return function DevRoot() {
    const [isOpen, setIsOpen] = useState(false);
    const closeMenu = () => setIsOpen(false);
    const closeButton = <IconButton icon="close" label="Close dev menu" onPress={closeMenu} />;
    return (
      <View style={styles.root}>
        {app}
        <Touchable
          testID="dev-menu-handle"
          aria-label="Open dev menu"
          hitSlop={{ right: SPACING.sm }}
          onPress={() => setIsOpen(true)}
          style={styles.handle}
        >
          <Icon name="wrench" size={12} colour={COLOURS.light.card} />
        </Touchable>
        <Modal visible={isOpen} onRequestClose={closeMenu}>
          <AppProviders context={environment}>
            <Screen header={<TabHeader title="Dev menu" actions={closeButton} />}>
              <SeedSection environment={environment} />
              <StoreSection environment={environment} />
              <CloudSection environment={environment} />
              <ClockSection environment={environment} />
              <NotificationSection environment={environment} />
              <WidgetSection environment={environment} />
            </Screen>
          </AppProviders>
        </Modal>
      </View>
    );
  };
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  handle: {
    position: 'absolute',
    left: 0,
    top: '45%',
    width: 16,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: RADIUS.chip,
    borderBottomRightRadius: RADIUS.chip,
    backgroundColor: SWATCHES.slate,
  },
});
