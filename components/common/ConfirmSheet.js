import { useTranslation } from '../../context/TranslationContext';
import AppText from './AppText';
import PillButton from './PillButton';
import Sheet from './Sheet';

/** Asks before an action. Either answer calls `onClose`. */
const ConfirmSheet = ({
  title,
  body,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}) => {
  const { t } = useTranslation();
  const handleConfirm = () => {
    onClose();
    onConfirm();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="textSecondary">{body}</AppText>
      <PillButton label={confirmLabel} onPress={handleConfirm} />
      <PillButton
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={onClose}
      />
    </Sheet>
  );
};

export default ConfirmSheet;
