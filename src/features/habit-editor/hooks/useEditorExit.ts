import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { Command } from '../../../services/records/recordsService';
import { useServices } from '../../../store/AppContext';

export interface EditorExit {
  /** `writing` lasts until the screen is gone, when the write succeeds. */
  status: 'idle' | 'writing' | 'failed';
  /** Runs `command`, then leaves with `action`. Calls made meanwhile are ignored. */
  writeAndLeave(command: Command<unknown>, action: NavigationAction): Promise<void>;
  isConfirmingDiscard: boolean;
  discardChanges(): void;
  keepEditing(): void;
}

/** Closes the editor. While `hasChanges`, going back needs a confirmation. */
export function useEditorExit(hasChanges: boolean): EditorExit {
  const navigation = useNavigation();
  const { records, reportError } = useServices();
  const [status, setStatus] = useState<EditorExit['status']>('idle');
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  // Unlike `status`, this is current for a second tap that comes before the next render.
  const phaseRef = useRef<'editing' | 'writing' | 'written'>('editing');

  usePreventRemove(hasChanges || status === 'writing', ({ data }) => {
    if (phaseRef.current === 'written') navigation.dispatch(data.action);
    if (phaseRef.current !== 'editing') return;
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  async function writeAndLeave(command: Command<unknown>, action: NavigationAction) {
    if (phaseRef.current !== 'editing') return;
    phaseRef.current = 'writing';
    setStatus('writing');
    try {
      await records.execute(command);
    } catch (error) {
      reportError(error);
      phaseRef.current = 'editing';
      setStatus('failed');
      return;
    }
    phaseRef.current = 'written';
    navigation.dispatch(action);
  }

  return {
    status,
    writeAndLeave,
    isConfirmingDiscard: blockedAction !== null,
    discardChanges() {
      setBlockedAction(null);
      if (blockedAction !== null) navigation.dispatch(blockedAction);
    },
    keepEditing: () => setBlockedAction(null),
  };
}
