import type { ReactElement } from 'react';
import type { ScanSession } from '@domain/scan/scan-session';
import { listAlreadyListedRows } from '@domain/scan/submit-session';
import { useHousehold } from '@presentation/base/hooks/use-session';
import { CheckboxRow } from '@presentation/base/widgets/checkbox-row';
import { strings } from '@presentation/i18n/strings';

/** Appears when the photo shows food that is already listed. */
export function RecountToggle({
  session,
  onChange,
}: {
  session: ScanSession;
  onChange: (isRecount: boolean) => void;
}): ReactElement | null {
  const inventory = useHousehold((snapshot) => snapshot.inventory);
  const listedCount = listAlreadyListedRows(session, inventory).length;
  if (listedCount === 0) return null;

  return (
    <CheckboxRow
      label={strings.review.recount}
      hint={strings.review.describeRecount(listedCount)}
      isChecked={session.isRecount}
      onChange={onChange}
      isHighlighted
    />
  );
}
