import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { useLocalization } from '../i18n/LocalizationContext';
import { Button } from '../shared/components/Button';
import { EmptyState } from '../shared/components/EmptyState';
import { IconTile } from '../shared/components/IconTile';
import { Screen } from '../shared/components/Screen';
import { Text } from '../shared/components/Text';
import { FieldError } from '../shared/components/TextField';
import { useServices } from '../store/AppContext';
import { SWATCHES } from '../theme/tokens';

interface FailureScreenProps {
  kind: 'startFailed' | 'crashed';
  cause: string;
  onRetry(): void;
  children?: ReactNode;
}

function FailureScreen({ kind, cause, onRetry, children }: FailureScreenProps) {
  const { t } = useLocalization();
  return (
    <Screen>
      <EmptyState
        picture={<IconTile icon="lifebuoy" colour={SWATCHES.amber} size={64} />}
        title={t(`common.${kind}.title`)}
        message={t(`common.${kind}.message`)}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
        {children}
      </EmptyState>
      <Text variant="small" tone="secondaryText" isCentred selectable>
        {cause}
      </Text>
    </Screen>
  );
}

export function StartupFailureScreen(
  props: Pick<FailureScreenProps, 'cause' | 'onRetry'>,
): ReactElement {
  return <FailureScreen kind="startFailed" {...props} />;
}

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useLocalization();
  const { backup } = useServices();
  const exportBackup = useMutation({ mutationFn: backup.exportBackup });
  return (
    <FailureScreen kind="crashed" cause={String(error)} onRetry={resetErrorBoundary}>
      <Button
        label={t('common.crashed.export')}
        variant="secondary"
        isBusy={exportBackup.isPending}
        onPress={exportBackup.mutate}
      />
      <FieldError message={exportBackup.isError ? t('common.crashed.exportFailed') : undefined} />
    </FailureScreen>
  );
}
