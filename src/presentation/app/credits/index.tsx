import { openURL } from 'expo-linking';
import { Fragment, type ReactElement } from 'react';
import { Screen, ScreenScrollView } from '@presentation/base/layout/screen';
import { StackHeader } from '@presentation/base/layout/stack-header';
import { RowCard } from '@presentation/base/widgets/card';
import { MenuRow } from '@presentation/base/widgets/menu-row';
import { SectionHeader } from '@presentation/base/widgets/section-header';
import { strings } from '@presentation/i18n/strings';
import { CREDIT_GROUPS } from './credits';

export function CreditsScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title={strings.screenTitles.Credits} />}>
      <ScreenScrollView>
        {CREDIT_GROUPS.map(({ key, credits }) => (
          <Fragment key={key}>
            <SectionHeader title={strings.account.creditGroups[key]} />
            <RowCard>
              {credits.map(({ name, author, license, repository }) => (
                <MenuRow
                  key={name}
                  title={name}
                  subtitle={`${author} · ${license}`}
                  trailingIcon="open-outline"
                  onPress={() => openURL(`https://github.com/${repository}`)}
                />
              ))}
            </RowCard>
          </Fragment>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
