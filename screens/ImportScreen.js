import LabelledMeter from '../components/common/LabelledMeter';
import Page from '../components/common/Page';
import Surface from '../components/common/Surface';
import DateOrderQuestion from '../components/importing/DateOrderQuestion';
import ImportPreview from '../components/importing/ImportPreview';
import ImportStart from '../components/importing/ImportStart';
import { useRuntime } from '../context/RuntimeContext';
import { useTranslation } from '../context/TranslationContext';
import { useImportFlow } from '../hooks/useImportFlow';
import { useShowTab } from '../hooks/useShowTab';

const ImportScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { messageService } = useRuntime();
  const showTab = useShowTab();
  const { step, chooseFile, chooseDateOrder, confirmImport, cancelImport } =
    useImportFlow(() => {
      messageService.showMessage(t('settings.import.imported'));
      showTab('Today');
    });

  return (
    <Page title={t('settings.import.title')} onBack={navigation.goBack}>
      {step.name === 'start' && (
        <ImportStart errorText={step.errorText} onChooseFile={chooseFile} />
      )}
      {step.name === 'dateOrder' && (
        <DateOrderQuestion example={step.example} onAnswer={chooseDateOrder} />
      )}
      {step.name === 'preview' && (
        <ImportPreview
          content={step.content}
          onConfirm={confirmImport}
          onCancel={cancelImport}
        />
      )}
      {step.fraction !== undefined && (
        <Surface>
          <LabelledMeter
            label={t(`settings.import.${step.name}`)}
            fraction={step.fraction}
          />
        </Surface>
      )}
    </Page>
  );
};

export default ImportScreen;
