import { useEffect, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { createScanStore, type ScanState, type ScanStore } from '@application/scan/scan-store';
import { countRemainingScans } from '@domain/scan/scan-usage';
import { useHousehold, useSession } from '@presentation/base/hooks/use-session';
import { observeClock } from '@presentation/base/hooks/use-today';

/** The scan lives as long as the screen: leaving cancels it and releases the photo. */
export function useScan(): [ScanState, ScanStore] {
  const session = useSession();
  const [scanStore] = useState(() => createScanStore(session));
  useEffect(() => scanStore.cancelScan, [scanStore]);
  return [useStore(scanStore), scanStore];
}

export function useRemainingScanCount(): number {
  const { repository } = useSession();
  const scanUsage = useHousehold((snapshot) => snapshot.scanUsage);
  return useSyncExternalStore(observeClock, () =>
    countRemainingScans(scanUsage, repository.getCurrentTime()),
  );
}
