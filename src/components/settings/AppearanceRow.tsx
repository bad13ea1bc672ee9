import { type ReactNode, useState } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { settingsStrings } from '@/constants/strings/settings';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';
import { usePreferences } from '@/store/preferences';
import type { AppearancePreference } from '@/types/preferences';

const OPTIONS: { value: AppearancePreference; icon: IconName }[] = [
  { value: 'system', icon: 'cellphone' },
  { value: 'light', icon: 'white-balance-sunny' },
  { value: 'dark', icon: 'weather-night' },
];

export function AppearanceRow(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const updatePreferences = useUpdatePreferences();
  const appearance = usePreferences((preferences) => preferences.appearance);
  return (
    <>
      <NavigationRow
        icon="theme-light-dark"
        label={settingsStrings.appearance}
        value={settingsStrings.appearances[appearance]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={settingsStrings.appearance}
          options={OPTIONS.map(({ value, icon }) => ({
            value,
            label: settingsStrings.appearances[value],
            leading: <Icon name={icon} size={20} color="secondaryText" />,
          }))}
          value={appearance}
          onChange={(value) => void updatePreferences({ appearance: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
