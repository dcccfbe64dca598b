import { useState } from 'react';
import { useTranslation } from '../../context/TranslationContext';
import IconButton from '../common/IconButton';
import TextField from '../forms/TextField';

const PasswordField = ({ isNew, ...props }) => {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      label={t('account.password')}
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={t(isShown ? 'account.hidePassword' : 'account.showPassword')}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
};

export default PasswordField;
