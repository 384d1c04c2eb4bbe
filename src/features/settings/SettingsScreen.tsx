import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';

import { searchSettings } from '@/domain/settings/settingParam';
import { EmptyState } from '@/ui/EmptyState';
import { SearchField } from '@/ui/SearchField';

import { GroupList } from './GroupList';
import { SettingList } from './SettingList';
import { getMarkedParams } from './settingMarks';
import { SettingsActions } from './SettingsActions';
import { SettingsPage } from './SettingsPage';
import { useSettingsState } from './SettingsProvider';

/** The list of groups, or the settings that match a search. */
export function SettingsScreen(): ReactElement {
  const params = getMarkedParams(useSettingsState());
  const [query, setQuery] = useState('');

  function renderMatches(): ReactElement {
    const matches = searchSettings(params, query);
    if (matches.length > 0) return <SettingList params={matches} showsGroups />;
    return <EmptyState icon={SearchX} tone="neutral" title="No setting matches" message="Try another word." />;
  }

  return (
    <SettingsPage>
      <SearchField placeholder="Search settings" value={query} onChangeText={setQuery} />
      {query.trim() === '' ? (
        <>
          <GroupList params={params} />
          <SettingsActions />
        </>
      ) : (
        renderMatches()
      )}
    </SettingsPage>
  );
}
