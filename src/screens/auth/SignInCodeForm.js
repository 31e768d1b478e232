import { formatOneTimeCode, parseSignInQrText, signInCodeFormSchema } from '@prumo/domain/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import FormField from '../../components/fields/FormField';
import OneTimeCodeField from '../../components/fields/OneTimeCodeField';
import QrScannerScreen from '../../components/QrScannerScreen';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import useAsyncAction from '../../hooks/useAsyncAction';
import { useDeviceDispatch } from '../../hooks/useDevice';
import useFieldErrors from '../../hooks/useFieldErrors';
import useNewId from '../../hooks/useNewId';
import useSchemaForm from '../../hooks/useSchemaForm';
import { signInWithCode } from '../../state/device/sessionThunks';

const FIELD_NAMES_BY_CODE = { invalid_code: 'code', rate_limited: 'code', timeout: 'code', network: 'code' };

/** A screen that signs in with a manager's code, typed or scanned. `children` introduce it. */
export default function SignInCodeForm({ children, ...screenProps }) {
  const { t } = useTranslation();
  const dispatch = useDeviceDispatch();
  const attemptId = useNewId();
  const [isScanning, setIsScanning] = useState(false);
  const [isQrCodeUnknown, setIsQrCodeUnknown] = useState(false);
  const form = useSchemaForm(signInCodeFormSchema, { code: '' });
  const submitCode = useFieldErrors(form, FIELD_NAMES_BY_CODE, ({ code }) =>
    dispatch(signInWithCode({ code, attemptId })),
  );
  const [submitForm, isSubmitting] = useAsyncAction(() => form.handleSubmit(submitCode)());

  function submitScannedCode(text) {
    const code = parseSignInQrText(text);
    setIsQrCodeUnknown(!code);
    if (!code) return;
    form.setValue('code', formatOneTimeCode(code));
    setIsScanning(false);
    submitForm();
  }

  if (isScanning) {
    return (
      <QrScannerScreen
        title={t('auth.code.scan')}
        cameraExplanation={t('auth.code.scanner.cameraExplanation')}
        isActive
        onScan={submitScannedCode}
        mainAction={<Button variant="secondary" label={t('auth.code.type')} onPress={() => setIsScanning(false)} />}
      >
        {isQrCodeUnknown ? (
          <Banner message={t('auth.code.scanner.unknownCode')} />
        ) : (
          <Banner variant="info" icon="qrcode-scan" message={t('auth.code.scanner.hint')} />
        )}
      </QrScannerScreen>
    );
  }
  return (
    <Screen
      mainAction={<Button label={t('auth.signIn')} disabled={isSubmitting} onPress={submitForm} />}
      {...screenProps}
    >
      <ScrollContent>
        {children}
        <Button
          variant="secondary"
          icon="qrcode-scan"
          label={t('auth.code.scan')}
          onPress={() => setIsScanning(true)}
        />
        <FormField
          form={form}
          name="code"
          component={OneTimeCodeField}
          label={t('auth.code.title')}
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      </ScrollContent>
    </Screen>
  );
}
