import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { useHousehold, useSession } from '@presentation/base/hooks/use-session';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { Badge } from '@presentation/base/widgets/badge';
import { Card } from '@presentation/base/widgets/card';
import { Picture } from '@presentation/base/widgets/picture';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';

export function AccountCard(): ReactElement {
  const styles = useStyles();
  const { isExtraNarrow } = useLayout();
  const { user } = useSession();
  const pendingWriteCount = useHousehold((snapshot) => snapshot.pendingWriteCount);

  return (
    <Card style={styles.card}>
      {!isExtraNarrow && (
        <View style={styles.avatar}>
          <Picture id="frying-pan" size={40} />
        </View>
      )}
      <View style={styles.texts}>
        <View>
          <Text variant="heading" numberOfLines={1}>
            {user.displayName ?? strings.account.signedIn}
          </Text>
          {user.email ? (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {user.email}
            </Text>
          ) : null}
        </View>
        {pendingWriteCount === 0 ? (
          <Badge label={strings.account.synced} />
        ) : (
          <Badge tone="caution" label={strings.account.describePending(pendingWriteCount)} />
        )}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  avatar: { padding: SPACE.md, borderRadius: RADIUS.pill, backgroundColor: colors.primaryFill },
  texts: { flex: 1, gap: SPACE.xs },
}));
