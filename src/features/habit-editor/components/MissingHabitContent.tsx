import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MissingHabit } from '../../../shared/components/MissingHabit';
import { SPACING } from '../../../theme/tokens';

/** Replaces the form, which supplies the editor screen's padding and scrolling. */
export function MissingHabitContent(): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <MissingHabit />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
});
