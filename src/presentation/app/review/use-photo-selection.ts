import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import type { Photo } from '@domain/scan/photo-source';
import type { ReviewRow } from '@domain/scan/scan-session';
import { useSession } from '@presentation/base/hooks/use-session';

interface PhotoSelection {
  photos: readonly Photo[];
  /** Undefined for a draft restored after a restart. */
  photo: Photo | undefined;
  selectedRowId: string | null;
  selectPhoto: (photoId: string) => void;
  /** Also switches to a photo that shows the row. */
  selectRow: (row: ReviewRow | null) => void;
}

export function usePhotoSelection(): PhotoSelection {
  const photos = useStore(useSession().review.photos);
  const newestPhotoId = photos[photos.length - 1]?.id;
  const [selectedRowId, setSelectedRowId] = useState<string | null>(null);
  const [photoId, setPhotoId] = useState(newestPhotoId);

  const selectRow = useCallback((row: ReviewRow | null) => {
    setSelectedRowId(row?.id ?? null);
    const photoIds = row?.regions.map((region) => region.photoId) ?? [];
    setPhotoId((currentId) => photoIds.find((id) => id === currentId) ?? photoIds[0] ?? currentId);
  }, []);

  const photo = photos.find(({ id }) => id === photoId) ?? photos[0];
  return { photos, photo, selectedRowId, selectPhoto: setPhotoId, selectRow };
}
