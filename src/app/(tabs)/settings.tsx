import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppearanceRow } from '@/components/settings/AppearanceRow';
import { CategoriesRow } from '@/components/settings/CategoriesRow';
import { WeekStartRow } from '@/components/settings/WeekStartRow';
import { CardList } from '@/components/ui/Card';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TabHeader } from '@/components/ui/TabHeader';
import { settingsStrings } from '@/constants/strings/settings';

export default function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title={settingsStrings.title} />
      <ScreenScrollView>
        <SectionHeader title={settingsStrings.planning} />
        <CardList>
          <CategoriesRow />
          <WeekStartRow />
        </CardList>
        <SectionHeader title={settingsStrings.look} />
        <CardList>
          <AppearanceRow />
        </CardList>
        <SectionHeader title={settingsStrings.data} />
        <CardList>
          <NavigationRow
            icon="shield-check-outline"
            label={settingsStrings.about}
            onPress={() => router.navigate('/about')}
          />
        </CardList>
      </ScreenScrollView>
    </Screen>
  );
}
