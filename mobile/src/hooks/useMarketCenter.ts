import { snapPosition } from '@kelok/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';

import { logError } from '@/lib/logError';
import { JsonFile } from '@/storage/JsonFile';

import { useAccountRuntime } from './useAccount';
import { PLACE_SOURCES, useDefaultPlace, type Place } from './usePlace';

const QUERY_KEY = ['marketCenter'];
const fileSchema = z.object({
  version: z.literal(1),
  place: z.object({ source: z.enum(PLACE_SOURCES), lat: z.number(), lng: z.number() }),
});

interface MarketCenter {
  /** Null when nothing says where the rider is. */
  place: Place | null;
  isLoading: boolean;
  setPlace: (place: Place) => void;
}

/** The centre of the market, to about 1 km. A chosen town or pin is kept across launches. */
export function useMarketCenter(): MarketCenter {
  const { files } = useAccountRuntime();
  const queryClient = useQueryClient();
  const defaultPlace = useDefaultPlace();
  const [file] = useState(() => new JsonFile(files, 'market-place.json', fileSchema));
  const { data: chosenPlace, isLoading } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await file.read())?.place ?? null,
    networkMode: 'always',
    staleTime: Infinity,
    meta: { isTransient: true },
  });

  function setPlace({ source, ...position }: Place): void {
    const place = { source, ...snapPosition(position) };
    queryClient.setQueryData(QUERY_KEY, place);
    file
      .write({ version: 1, place })
      .catch((error: unknown) => logError('cannot write market-place.json', error));
  }

  const isFollowingDevice = chosenPlace?.source === 'device' && defaultPlace?.source === 'device';
  const place = chosenPlace && !isFollowingDevice ? chosenPlace : defaultPlace;
  return { place: isLoading ? null : place, isLoading, setPlace };
}
