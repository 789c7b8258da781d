import { useIsFocused } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { useFormatter } from '../../components/FormatterContext';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/Section';
import { StateView } from '../../components/StateView';
import { useAppSelector } from '../../redux/hooks';
import { selectDownloadedManuals } from '../../redux/manuals/downloadedManuals';
import { selectSavedModules } from '../../redux/savedModules';
import { useDriveModelList } from '../../services/queries/manualCatalog';
import { CatalogNotice, EmptyCatalogView } from './CatalogStatus';

const maxCountWithoutSearch = 8;

export function DriveModelList({ onSelect }: { onSelect(driveModel: string): void }) {
  const { formatCount } = useFormatter();
  const query = useDriveModelList(useIsFocused());
  const downloads = useAppSelector(selectDownloadedManuals);
  const cranes = useAppSelector(selectSavedModules);
  const [searchText, setSearchText] = useState('');

  // The models that this phone uses come first.
  const usedModels = [...cranes, ...downloads].map(({ driveModel }) => driveModel).sort();
  const driveModels = [...new Set([...usedModels, ...(query.copy?.value.driveModels ?? [])])];
  const matches = driveModels.filter((driveModel) =>
    driveModel.toLowerCase().includes(searchText.trim().toLowerCase()),
  );

  function describeModel(driveModel: string): string {
    const hasModel = (item: { driveModel: string }) => item.driveModel === driveModel;
    const downloadCount = downloads.filter(hasModel).length;
    const downloadText =
      downloadCount > 0
        ? `${formatCount(downloadCount, 'manual')} on this phone`
        : 'Nothing downloaded';
    return [downloadText, ...cranes.filter(hasModel).map((crane) => crane.craneName)].join(' · ');
  }

  if (driveModels.length === 0) {
    return (
      <Screen>
        <EmptyCatalogView query={query} title="No manuals" />
      </Screen>
    );
  }
  return (
    <Screen
      layout="form"
      toolbar={
        driveModels.length > maxCountWithoutSearch && (
          <SearchField label="Search by model" value={searchText} onChangeText={setSearchText} />
        )
      }
    >
      <CatalogNotice query={query} />
      {matches.length === 0 ? (
        <StateView
          icon={SearchX}
          tone="neutral"
          title="No matching model"
          message="Check the model on the drive’s nameplate."
        />
      ) : (
        <Section
          title="Choose a drive model"
          footnote="The model is on the drive’s nameplate. Download its manuals before you connect: a crane’s Wi-Fi has no internet."
        >
          {matches.map((driveModel) => (
            <ListRow
              key={driveModel}
              icon={BookOpen}
              title={driveModel}
              subtitle={describeModel(driveModel)}
              onPress={() => onSelect(driveModel)}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
