import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { useTranslation } from '../../context/TranslationContext';
import LabelledMeter from '../common/LabelledMeter';
import ListRow from '../common/ListRow';
import Section from '../common/Section';
import Surface from '../common/Surface';

const DataSection = () => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { exportService, messageService } = useRuntime();
  const [exportProgress, setExportProgress] = useState(null);

  const shareExport = async () => {
    if (exportProgress !== null) {
      return;
    }
    setExportProgress(0);
    try {
      await exportService.shareExport(setExportProgress);
    } catch {
      messageService.showMessage(t('settings.data.notExported'));
    }
    setExportProgress(null);
  };

  return (
    <Section title={t('settings.data.title')}>
      <Surface>
        <ListRow
          icon="tray-arrow-up"
          title={t('settings.data.export')}
          detail={t('settings.data.exportHint')}
          onPress={shareExport}
        />
        {exportProgress > 0 && (
          <LabelledMeter
            label={t('settings.data.exporting')}
            fraction={exportProgress}
          />
        )}
        <ListRow
          icon="tray-arrow-down"
          title={t('settings.import.title')}
          detail={t('settings.import.hint')}
          onPress={() => navigate('Import')}
        />
      </Surface>
    </Section>
  );
};

export default DataSection;
