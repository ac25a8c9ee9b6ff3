import type { Photo, ShiftPhotos } from '@shiftlark/core/team/types';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { get } from './client';

export function useShiftPhotos(shiftId: string): UseQueryResult<Photo[]> {
  return useQuery({
    queryKey: ['photos', shiftId],
    queryFn: async () => (await get<ShiftPhotos>(`/shifts/${shiftId}/photos`)).items,
    meta: { shows: ['photos'] },
  });
}
