import { dataExportEndpoints, type DataExport } from '@kelok/core';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { hasErrorCode } from '@/api/RequestError';
import { useAccountRuntime } from '@/hooks/useAccount';
import { deleteArchiveFiles, fetchDataExport, shareArchive } from '@/lib/dataExport/archiveFiles';
import { logError } from '@/lib/logError';

const EXPORT_QUERY_KEY = ['dataExport'];
const POLL_INTERVAL_MS = 2000;

export function useDataExportQuery(): UseQueryResult<DataExport | null> {
  const runtime = useAccountRuntime();
  return useQuery({
    queryKey: EXPORT_QUERY_KEY,
    queryFn: () => fetchDataExport(runtime),
    staleTime: 0,
    meta: { isTransient: true },
    refetchInterval: ({ state }) => state.data?.state === 'preparing' && POLL_INTERVAL_MS,
  });
}

export function useStartExportMutation(): UseMutationResult<DataExport, Error, void> {
  const { api, queryClient } = useAccountRuntime();
  return useMutation({
    mutationFn: () => api.call(dataExportEndpoints.create, {}),
    async onSuccess(dataExport) {
      await queryClient.cancelQueries({ queryKey: EXPORT_QUERY_KEY });
      queryClient.setQueryData(EXPORT_QUERY_KEY, dataExport);
    },
  });
}

/** Leaving the screen pauses a download, and deletes the phone's copy of a shared archive. */
export function useArchiveDownload(dataExport: DataExport): {
  receivedByteCount: number;
  download: UseMutationResult<void, Error, void>;
} {
  const runtime = useAccountRuntime();
  const { files, queryClient } = runtime;
  const abortControllerRef = useRef<AbortController>(null);
  const [receivedByteCount, setReceivedByteCount] = useState(0);
  const [isShared, setIsShared] = useState(false);
  const download = useMutation({
    mutationFn() {
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      return shareArchive(runtime, dataExport, { signal, onProgress: setReceivedByteCount });
    },
    onSuccess: () => setIsShared(true),
    onError(error) {
      if (!hasErrorCode(error, 'not_found')) return;
      void queryClient.invalidateQueries({ queryKey: EXPORT_QUERY_KEY });
    },
  });

  useEffect(() => () => abortControllerRef.current?.abort(), []);
  useEffect(() => {
    if (!isShared) return;
    return () => {
      deleteArchiveFiles(files).catch((error: unknown) =>
        logError('cannot delete the downloaded archive', error),
      );
    };
  }, [files, isShared]);
  return { receivedByteCount, download };
}
