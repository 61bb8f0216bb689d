import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ScanSession } from '@domain/scan/scan-session';
import { listAlreadyListedRows } from '@domain/scan/submit-session';
import { useHousehold } from '@presentation/base/hooks/use-session';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { CheckMark } from '@presentation/base/widgets/checkbox';
import { Pressable } from '@presentation/base/widgets/pressable';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';

/** Appears when the photo shows food that is already listed. */
export function RecountToggle({
  session,
  onChange,
}: {
  session: ScanSession;
  onChange: (isRecount: boolean) => void;
}): ReactElement | null {
  const styles = useStyles();
  const inventory = useHousehold((snapshot) => snapshot.inventory);
  const listedCount = listAlreadyListedRows(session, inventory).length;
  if (listedCount === 0) return null;

  return (
    <Pressable
      label={strings.review.recount}
      role="checkbox"
      aria-checked={session.isRecount}
      onPress={() => onChange(!session.isRecount)}
      style={styles.toggle}
    >
      <CheckMark isChecked={session.isRecount} />
      <View style={styles.texts}>
        <Text variant="label" color="info">
          {strings.review.recount}
        </Text>
        <Text variant="caption" color="info">
          {strings.review.describeRecount(listedCount)}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: SPACE.sm,
    padding: 10,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.infoFill,
  },
  texts: { flex: 1 },
}));
