import { StyleSheet, Text } from 'react-native';
import { ReportTextField } from '../../components/reports/ReportTextField';
import { FormScreen } from '../../components/ui/FormScreen';
import { TextField } from '../../components/ui/TextField';
import { useLetterheadForm } from '../../hooks/reports/useLetterhead';
import { MAX_COMPANY_DETAILS_LENGTH } from '../../models/reports/letterhead';
import { typography } from '../../theme';
import { LogoField } from './LogoField';

export function LetterheadForm({ storedLetterhead }) {
  const form = useLetterheadForm(storedLetterhead);
  const { letterhead, changeLetterhead } = form;
  const isAtLimit = letterhead.companyDetails.length >= MAX_COMPANY_DETAILS_LENGTH;
  return (
    <FormScreen errorMessage={form.errorMessage}>
      <Text style={typography.caption}>
        Set it once. It heads the first page of all your PDF and DOCX reports.
      </Text>
      <LogoField
        logoId={letterhead.logoId}
        disabled={form.isChoosingLogo}
        onChoose={form.chooseLogo}
        onRemove={form.clearLogo}
      />
      <ReportTextField
        title="Company name"
        placeholder="Also printed in each footer"
        autoCapitalize="words"
        autoComplete="organization"
        value={letterhead.companyName}
        onSave={(companyName) => changeLetterhead({ companyName })}
      />
      <TextField
        title="Company details"
        placeholder={'Address\nPhone and e-mail\nLicense number'}
        hint={isAtLimit && `Maximum ${MAX_COMPANY_DETAILS_LENGTH} characters`}
        multiline
        autoCorrect={false}
        maxLength={MAX_COMPANY_DETAILS_LENGTH}
        value={letterhead.companyDetails}
        inputStyle={styles.details}
        onChangeText={(companyDetails) => changeLetterhead({ companyDetails })}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ details: { minHeight: 120 } });
