import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/ui/IconButton';
import { TextField } from '@/ui/TextField';

/** At 4 UTF-8 bytes a character, this length still fits in a frame. */
const MAX_PASSWORD_LENGTH = 60;

interface PasswordFieldProps {
  value: string;
  error: string | null;
  onChangeText: (password: string) => void;
  onSubmitEditing: () => void;
}

export function PasswordField(fieldProps: PasswordFieldProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label="Device password"
      secureTextEntry={!isVisible}
      maxLength={MAX_PASSWORD_LENGTH}
      autoCapitalize="none"
      // These keep the password out of the keyboard's dictionary and the system's password manager.
      autoCorrect={false}
      autoComplete="off"
      importantForAutofill="no"
      textContentType="oneTimeCode"
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
