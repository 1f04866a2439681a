import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <InputBox
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={100}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      prefix={<Icon name="search-outline" size={18} color="secondaryText" />}
      suffix={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="secondaryText"
            label={t('clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
