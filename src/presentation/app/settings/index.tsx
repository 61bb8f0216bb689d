import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { createHouseholdExport } from '@domain/household/export-household';
import { showErrorToast, showToast } from '@presentation/base/feedback/toast';
import { useServices } from '@presentation/base/hooks/use-services';
import { useProfile, useSession } from '@presentation/base/hooks/use-session';
import { useSignOut } from '@presentation/base/hooks/use-sign-out';
import { Screen, ScreenScrollView } from '@presentation/base/layout/screen';
import { StackHeader } from '@presentation/base/layout/stack-header';
import { SPACE } from '@presentation/base/theme/tokens';
import { RowCard } from '@presentation/base/widgets/card';
import { MenuRow } from '@presentation/base/widgets/menu-row';
import { SectionHeader } from '@presentation/base/widgets/section-header';
import { SegmentedControl } from '@presentation/base/widgets/segmented-control';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';
import type { StackScreenProps } from '@presentation/navigation/routes';
import { AccountCard } from './account-card';
import { DeleteAccountRow } from './delete-account-row';

const APPEARANCE_OPTIONS = ['system', 'light', 'dark'] as const;

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactElement {
  const { account, screenTitles } = strings;
  const { appearance, adapters } = useServices();
  const { household } = useSession();
  const profile = useProfile();
  const preferredScheme = useStore(appearance);
  const signOut = useSignOut();

  async function exportData(): Promise<void> {
    const { fileName, json } = createHouseholdExport(household.getState(), new Date());
    const result = await adapters.saveJsonFile(fileName, json);
    if (result.ok) showToast(account.exported);
    else if (result.failure === 'failed') showErrorToast(account.exportFailed);
  }

  return (
    <Screen header={<StackHeader title={screenTitles.Settings} />}>
      <ScreenScrollView>
        <AccountCard />

        <SectionHeader title={account.kitchen} />
        <RowCard>
          <MenuRow
            title={screenTitles.Profile}
            subtitle={account.describeProfile(profile)}
            icon="people-outline"
            trailingIcon="chevron-forward"
            onPress={() => navigation.navigate('Profile')}
          />
        </RowCard>

        <SectionHeader title={account.appearance} />
        <SegmentedControl
          label={account.appearance}
          options={APPEARANCE_OPTIONS}
          optionLabels={account.appearanceOptions}
          value={preferredScheme ?? 'system'}
          onChange={(option) => appearance.saveValue(option === 'system' ? null : option)}
        />

        <SectionHeader title={account.data} />
        <RowCard>
          <MenuRow
            title={account.export}
            subtitle={account.exportHint}
            icon="download-outline"
            onPress={exportData}
          />
          <MenuRow
            title={screenTitles.Credits}
            subtitle={account.creditsHint}
            icon="ribbon-outline"
            trailingIcon="chevron-forward"
            onPress={() => navigation.navigate('Credits')}
          />
        </RowCard>

        <SectionHeader title={account.accountSection} />
        <RowCard>
          <MenuRow
            title={account.signOut}
            subtitle={account.signOutHint}
            icon="log-out-outline"
            onPress={signOut}
          />
          <DeleteAccountRow />
        </RowCard>

        <Text variant="caption" color="muted" align="center" style={styles.version}>
          {account.describeVersion(Constants.expoConfig?.version ?? '')}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { marginTop: SPACE.xl } });
