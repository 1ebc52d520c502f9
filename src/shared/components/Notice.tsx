import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColours } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { useIosAnnouncement } from '../announcements';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  info: { icon: 'information-outline', fill: 'subtleFill', tone: 'text' },
  success: { icon: 'check-circle-outline', fill: 'accentFill', tone: 'accentText' },
  warning: { icon: 'alert-outline', fill: 'warningFill', tone: 'warningText' },
  error: { icon: 'alert-circle-outline', fill: 'dangerFill', tone: 'dangerText' },
} as const;

interface NoticeProps {
  kind?: keyof typeof KINDS;
  icon?: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

/** An inline message about the content around it. */
export function Notice({ kind = 'info', icon, title, message, action }: NoticeProps): ReactElement {
  const colours = useColours();
  const { fill, tone } = KINDS[kind];
  const isError = kind === 'error';
  useIosAnnouncement(isError ? title : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colours[fill] }]}>
      <Icon name={icon ?? KINDS[kind].icon} size={20} colour={colours[tone]} />
      <View style={styles.texts}>
        <Text
          role={isError ? 'alert' : undefined}
          aria-live={isError ? 'polite' : 'off'}
          variant="action"
          tone={tone}
        >
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" tone="secondaryText">
            {message}
          </Text>
        )}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="action" tone={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.input,
  },
  texts: { flex: 1, gap: 2 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    alignSelf: 'flex-start',
    paddingVertical: SPACING.md,
    marginBottom: -SPACING.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
