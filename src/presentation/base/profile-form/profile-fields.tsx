import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { APPLIANCES, DIETS, type ProfileSettings } from '@domain/profile/profile';
import { LIMITS } from '@domain/validation/limits';
import { ChipMultiSelect } from '@presentation/base/forms/chip-select';
import { SPACE } from '@presentation/base/theme/tokens';
import { Card } from '@presentation/base/widgets/card';
import { Picture } from '@presentation/base/widgets/picture';
import { SectionHeader } from '@presentation/base/widgets/section-header';
import { CountStepper } from '@presentation/base/widgets/stepper';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';

export function ProfileFields({
  value,
  onChange,
}: {
  value: ProfileSettings;
  onChange: (settings: ProfileSettings) => void;
}): ReactElement {
  const { account, terms } = strings;
  return (
    <>
      <SectionHeader title={account.household} />
      <Card style={styles.household}>
        <Picture id="house" size={40} />
        <View style={styles.texts}>
          <Text variant="heading">{account.describePeople(value.householdSize)}</Text>
          <Text variant="caption" color="muted">
            {account.householdHint}
          </Text>
        </View>
        <CountStepper
          label={account.householdSize}
          value={value.householdSize}
          max={LIMITS.householdSize}
          onChange={(householdSize) => onChange({ ...value, householdSize })}
        />
      </Card>

      <SectionHeader title={account.diets} />
      <Card style={styles.chips}>
        <ChipMultiSelect
          label={account.diets}
          options={DIETS}
          getOptionLabel={(diet) => terms.diets[diet]}
          values={value.diets}
          onChange={(diets) => onChange({ ...value, diets })}
        />
        {value.diets.length > 0 && (
          <Text variant="caption" color="muted">
            {account.dietsHint}
          </Text>
        )}
      </Card>

      <SectionHeader title={account.appliances} />
      <Card style={styles.chips}>
        <ChipMultiSelect
          label={account.appliances}
          options={APPLIANCES}
          getOptionLabel={(appliance) => terms.appliances[appliance]}
          values={value.appliances}
          onChange={(appliances) => onChange({ ...value, appliances })}
        />
        {value.appliances.length === 0 && (
          <Text variant="caption" color="muted">
            {account.noAppliancesHint}
          </Text>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  household: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  texts: { flex: 1, minWidth: 90 },
  chips: { gap: SPACE.xs, paddingVertical: SPACE.md },
});
