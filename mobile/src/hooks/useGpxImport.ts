import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { importDocument, type ImportResult } from '@/lib/rides/importDocument';
import { routeQueryKeys } from '@/lib/rides/rideQueryKeys';
import { showToast } from '@/store/toastStore';

import { useAccountRuntime } from './useAccount';

interface RunningImport {
  fileName: string;
  /** From 0 to 1. */
  progress: number;
  controller: AbortController;
}

export interface GpxImportState {
  /** Null until a file is picked. */
  current: RunningImport | null;
  error: Error | null;
  pickFile: () => void;
  /** Stops a running import, or clears the error of a failed one. */
  dismissImport: () => void;
}

export function useGpxImport(): GpxImportState {
  const { t } = useTranslation();
  const runtime = useAccountRuntime();
  const [current, setCurrent] = useState<RunningImport | null>(null);

  function openResult({ kind, id, isNew }: ImportResult): void {
    setCurrent(null);
    void runtime.queryClient.invalidateQueries({ queryKey: routeQueryKeys.list });
    showToast(t(isNew ? `rides.import.added.${kind}` : 'rides.import.duplicate'));
    router.push(kind === 'ride' ? `/ride/${id}` : `/saved-route/${id}`);
  }

  const { mutate, reset, error } = useMutation({
    async mutationFn() {
      setCurrent(null);
      const document = await runtime.services.documentPicker.pickDocument();
      if (!document) return null;
      const controller = new AbortController();
      const onProgress = (progress: number): void =>
        setCurrent({ fileName: document.name, progress, controller });
      onProgress(0);
      return importDocument(runtime, document, { onProgress, signal: controller.signal });
    },
    onSuccess: (result) => result && openResult(result),
  });

  return {
    current,
    error,
    pickFile: () => mutate(),
    dismissImport() {
      current?.controller.abort();
      setCurrent(null);
      reset();
    },
  };
}
