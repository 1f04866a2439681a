import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { hasSearchTerm, type SearchForm } from '../../store/alerts/searchForm';
import { Column, Row } from '../Layout';
import { PriceField } from '../PriceField';
import { TextField, type TextFieldProps } from '../TextField';

interface Props {
  form: SearchForm;
  onChange: (form: SearchForm) => void;
  currency: string;
  hasSubmitted: boolean;
}

export function SearchFormFields({ form, onChange, currency, hasSubmitted }: Props): ReactElement {
  const { t } = useTranslation('alerts');

  function getFieldProps(name: keyof SearchForm): TextFieldProps & { value: string } {
    return {
      label: t(`editor.${name}`),
      value: form[name],
      onChangeText: (text) => onChange({ ...form, [name]: text }),
      autoCorrect: false,
    };
  }

  return (
    <Column gap="lg">
      <TextField
        {...getFieldProps('keywords')}
        placeholder={t('editor.keywordsPlaceholder')}
        error={hasSubmitted && !hasSearchTerm(form) ? t('editor.keywordsMissing') : undefined}
        autoCapitalize="none"
        maxLength={100}
      />
      <TextField {...getFieldProps('brand')} placeholder={t('editor.any')} autoCapitalize="words" maxLength={100} />
      <Row gap="md" style={styles.row}>
        <Column fill>
          <TextField
            {...getFieldProps('size')}
            placeholder={t('editor.any')}
            autoCapitalize="characters"
            maxLength={50}
          />
        </Column>
        <Column fill>
          <PriceField {...getFieldProps('maxPrice')} placeholder={t('editor.anyPrice')} currency={currency} />
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
