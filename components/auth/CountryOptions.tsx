import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Country } from '@/apis/generated';
import { zCountry } from '@/apis/generated/zod.gen';
import { AppText, Icon, Touchable } from '@/components/core';
import { colors, radii, sizes, spacing, tones } from '@/constants/theme';
import { COUNTRY_NAMES } from '@/lib/countries';
import { playSelectionHaptic } from '@/services/haptics';

type CountryOptionsProps = { value: Country; onChange: (country: Country) => void };

export function CountryOptions({ value, onChange }: CountryOptionsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Country" style={styles.options}>
      {zCountry.options.map((country) => {
        const isSelected = country === value;

        return (
          <Touchable
            key={country}
            role="radio"
            accessibilityLabel={COUNTRY_NAMES[country]}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(country);
            }}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Icon
              name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
              size={20}
              color={isSelected ? 'textLink' : 'textMuted'}
            />
            <AppText variant="secondaryStrong">{COUNTRY_NAMES[country]}</AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.raisedBorder,
    backgroundColor: colors.cardBackground,
  },
  selected: { borderColor: colors.focusBorder, backgroundColor: tones.info.background },
});
