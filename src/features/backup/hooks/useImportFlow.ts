import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { ImportInput, ImportProgress } from '../../../services/backup/backupService';
import type { DateOrder } from '../../../services/backup/importedFile';
import { ImportError, type ImportProblem } from '../../../services/backup/importError';
import type { ImportMode } from '../../../services/backup/importPlan';
import type { ImportPreview, RecordCounts } from '../../../services/backup/importPreview';
import { useServices } from '../../../store/AppContext';

type ImportStep =
  | { type: 'choosing' }
  | { type: 'reading' }
  /** `problem` is null when the file could not even be opened. */
  | { type: 'unreadable'; problem: ImportProblem | null }
  | { type: 'askingDateOrder'; problem: ImportProblem; input: ImportInput }
  | { type: 'previewing'; fileName: string; preview: ImportPreview }
  | { type: 'importing'; progress: ImportProgress }
  | { type: 'failed'; preview: ImportPreview; mode: ImportMode }
  | { type: 'done'; counts: RecordCounts };

interface ImportFlow {
  step: ImportStep;
  chooseFile(): void;
  /** Reads `input` again with the user's answer about its dates. */
  applyDateOrder(input: ImportInput, dateOrder: DateOrder): void;
  startImport(preview: ImportPreview, mode: ImportMode): void;
}

/** Leads from a chosen file, or the named safety backup, through the preview to the import. */
export function useImportFlow(safetyBackupName: string | undefined): ImportFlow {
  const { backup, reportError } = useServices();
  const [step, setStep] = useState<ImportStep>({
    type: safetyBackupName === undefined ? 'choosing' : 'reading',
  });
  const isRunning = useRef(false);

  /** Ignores a second tap that arrives before the screen has changed. */
  function runOnce(task: () => Promise<void>) {
    if (isRunning.current) return;
    isRunning.current = true;
    void task().finally(() => {
      isRunning.current = false;
    });
  }

  function showPreview(getInput: () => Promise<ImportInput | null>, dateOrder?: DateOrder) {
    runOnce(async () => {
      let input: ImportInput | null = null;
      try {
        input = await getInput();
        if (input === null) return;
        setStep({ type: 'reading' });
        const preview = await backup.previewImport(input, dateOrder);
        setStep({ type: 'previewing', fileName: input.name, preview });
      } catch (error) {
        const problem = error instanceof ImportError ? error.problem : null;
        if (problem === null) reportError(error);
        if (problem?.type === 'ambiguousDate' && input !== null) {
          setStep({ type: 'askingDateOrder', problem, input });
        } else {
          setStep({ type: 'unreadable', problem });
        }
      }
    });
  }

  function startImport(preview: ImportPreview, mode: ImportMode) {
    runOnce(async () => {
      try {
        const counts = await backup.applyImport(preview, mode, (progress) =>
          setStep({ type: 'importing', progress }),
        );
        setStep({ type: 'done', counts });
      } catch (error) {
        reportError(error);
        setStep({ type: 'failed', preview, mode });
      }
    });
  }

  const showSafetyBackup = useEffectEvent((name: string) =>
    showPreview(() => backup.readSafetyBackup(name)),
  );
  useEffect(() => {
    if (safetyBackupName !== undefined) showSafetyBackup(safetyBackupName);
  }, [safetyBackupName]);

  return {
    step,
    chooseFile: () => showPreview(backup.pickImportInput),
    applyDateOrder: (input, dateOrder) => showPreview(async () => input, dateOrder),
    startImport,
  };
}
