import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Banner } from '../../components/feedback/Banner';
import { showError, showToast } from '../../components/feedback/toast';
import { TextField } from '../../components/fields/TextField';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { Text } from '../../components/Text';
import {
  areColumnRolesComplete,
  type LayoutHints,
  type LayoutQuestion,
} from '../../domain/statements/parseResult';
import { translateError } from '../../i18n/translateError';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';
import { openRoute } from '../../state/navigationRef';
import {
  selectUploadAccount,
  submitUpload,
  useUploadStore,
} from '../../state/statements/uploadStore';
import type { ScreenProps } from '../routes';
import { OfflineBanner } from '../sync/OfflineBanner';
import { describeFailure } from './describeFailure';
import { FileCard } from './FileCard';
import { LayoutQuestionFields } from './LayoutQuestionFields';
import { StatementUsage } from './StatementUsage';
import { UploadAccountFields } from './UploadAccountFields';

export function StatementUploadScreen({
  route,
  navigation,
}: ScreenProps<'StatementUpload'>): ReactElement {
  const { t } = useTranslation();
  const { file, accountId, isUploading, failure, error } = useUploadStore();
  const isOnline = useDeviceStore((state) => state.isOnline);
  const homeCountry = useDataStore((state) => state.user?.homeCountry ?? 'US');
  const hasAccount = useDataStore(
    (state) => accountId !== undefined && accountId in state.accounts,
  );
  const [password, setPassword] = useState('');
  const [answer, setAnswer] = useState<{
    question: LayoutQuestion;
    hints: Required<LayoutHints>;
  }>();

  const initialAccountId = route.params?.accountId;
  useEffect(() => {
    if (initialAccountId) selectUploadAccount(initialAccountId);
  }, [initialAccountId]);

  const question = failure?.question;
  const layoutHints =
    answer && answer.question === question ? answer.hints : question?.suggestedHints;
  const needsPassword =
    failure?.errorCode === 'password-required' || failure?.errorCode === 'wrong-password';
  const isAnswered = needsPassword
    ? password !== ''
    : !layoutHints || areColumnRolesComplete(layoutHints.columnRoles);

  async function uploadFile(): Promise<void> {
    const statementId = await submitUpload({
      ...(needsPassword && { password }),
      ...(layoutHints && { layoutHints }),
    });
    const { error: uploadError } = useUploadStore.getState();
    if (uploadError?.code === 'common/plan-limit') showError(uploadError);
    if (!statementId) return;
    if (navigation.isFocused()) return navigation.replace('StatementReview', { statementId });
    const action = {
      label: t('statements.review.open'),
      onPress: () => openRoute('StatementReview', { statementId }),
    };
    showToast(t('statements.upload.ready'), { tone: 'success', action });
  }

  return (
    <Screen
      header={<StackHeader title={t('statements.upload.title')} />}
      footer={
        <Button
          label={t(question || needsPassword ? 'common.continue' : 'statements.upload.submit')}
          isLoading={isUploading}
          isDisabled={!isOnline || !file || !hasAccount || !isAnswered}
          onPress={uploadFile}
        />
      }
    >
      <OfflineBanner tone="caution" message={t('statements.offline')} />
      {error && <Banner tone="negative" message={translateError(error)} />}
      {failure && !error && (
        <Banner
          tone={question || failure.errorCode === 'password-required' ? 'caution' : 'negative'}
          message={describeFailure(failure)}
        />
      )}
      {needsPassword && (
        <TextField
          label={t('statements.upload.password')}
          hint={t('statements.upload.passwordHint')}
          value={password}
          onChangeText={setPassword}
          secureTextEntry
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
        />
      )}
      {question && layoutHints && (
        <LayoutQuestionFields
          question={question}
          hints={layoutHints}
          onChange={(hints) => setAnswer({ question, hints })}
        />
      )}
      <FileCard />
      <UploadAccountFields country={route.params?.country ?? homeCountry} />
      <Text variant="secondary" align="center">
        {t('statements.upload.privacy')}
      </Text>
      <StatementUsage />
    </Screen>
  );
}
