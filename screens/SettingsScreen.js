import Page from '../components/common/Page';
import DataSection from '../components/settings/DataSection';
import DeviceSection from '../components/settings/DeviceSection';
import HabitsSection from '../components/settings/HabitsSection';
import SyncSection from '../components/settings/SyncSection';
import { useTranslation } from '../context/TranslationContext';

const SettingsScreen = () => {
  const { t } = useTranslation();
  return (
    <Page title={t('settings.title')}>
      <SyncSection />
      <HabitsSection />
      <DeviceSection />
      <DataSection />
    </Page>
  );
};

export default SettingsScreen;
