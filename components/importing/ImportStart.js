import { useTranslation } from '../../context/TranslationContext';
import AppText from '../common/AppText';
import Heading from '../common/Heading';
import Icon from '../common/Icon';
import Notice from '../common/Notice';
import PillButton from '../common/PillButton';
import Row from '../common/Row';
import Surface from '../common/Surface';
import TextBlock from '../common/TextBlock';

const FORMAT_ICONS = {
  amble: 'code-json',
  loop: 'folder-zip-outline',
  habitbull: 'file-delimited-outline',
  streaks: 'file-delimited-outline',
};

const ImportStart = ({ errorText, onChooseFile }) => {
  const { t } = useTranslation();
  return (
    <>
      <Surface>
        <Heading>{t('settings.import.introTitle')}</Heading>
        <AppText color="textSecondary">{t('settings.import.intro')}</AppText>
        {errorText && <Notice text={errorText} />}
        <PillButton
          label={t('settings.import.choose')}
          onPress={onChooseFile}
        />
      </Surface>
      <Surface>
        {Object.entries(FORMAT_ICONS).map(([format, icon]) => (
          <Row key={format} accessible>
            <Icon name={icon} color="accent" />
            <TextBlock
              title={t(`settings.import.formats.${format}`)}
              detail={t(`settings.import.files.${format}`)}
            />
          </Row>
        ))}
      </Surface>
    </>
  );
};

export default ImportStart;
