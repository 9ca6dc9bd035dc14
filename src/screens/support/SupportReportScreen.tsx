import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Banner } from '../../components/Banner';
import { Column } from '../../components/Layout';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { hasErrorCode } from '../../domain/apiError';
import {
  buildReport,
  createDraft,
  getMessageLength,
  type ReportDraft,
} from '../../domain/support/supportReport';
import { useDetailsText } from '../../hooks/support/useDetailsText';
import { useReportDraft, useSaveReportDraft } from '../../hooks/support/useReportDraft';
import { useSendReport } from '../../hooks/support/useSendReport';
import type { ScreenProps } from '../../navigation/routes';
import { CommonQuestions } from './CommonQuestions';
import { ReportFields } from './ReportFields';
import { SendFooter } from './SendFooter';

interface ReportFormProps {
  title: string;
  /** Read on mount only. It keeps its own subject, so its text never gets another's details. */
  savedDraft: ReportDraft | null;
  emptyDraft: ReportDraft;
}

function ReportForm({ title, savedDraft, emptyDraft }: ReportFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [restoredDraft, setRestoredDraft] = useState(savedDraft);
  const { subject, inputs: defaultValues } = restoredDraft ?? emptyDraft;
  const { control, handleSubmit, reset, setError, subscribe } = useForm({ defaultValues });
  const detailsText = useDetailsText(subject);
  const { mutate: saveDraft } = useSaveReportDraft();
  const sendReport = useSendReport();

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values: inputs }) =>
          saveDraft(getMessageLength(inputs.message) > 0 ? { subject, inputs } : null),
      }),
    [saveDraft, subject, subscribe],
  );

  const discardDraft = (): void => {
    setRestoredDraft(null);
    reset(emptyDraft.inputs);
    sendReport.reset();
  };

  const submitForm = handleSubmit((inputs) => {
    Keyboard.dismiss();
    sendReport.mutate(buildReport({ subject, inputs }, detailsText), {
      onSuccess: () => navigation.goBack(),
      onError: (error, { replyAddress }) => {
        // The address is the only field that the server validates more strictly than the form.
        if (replyAddress && hasErrorCode(error, 'invalidRequest')) {
          setError('replyAddress', { message: t('support.replyAddress.invalid') });
        }
      },
    });
  });

  return (
    <Screen
      title={title}
      footer={
        <SendFooter
          error={sendReport.error}
          isSending={sendReport.isPending}
          onSend={() => void submitForm()}
        />
      }
    >
      {emptyDraft.subject.topic === 'general' && <CommonQuestions />}
      <Column gap="xs">
        <Text role="heading" variant="section">
          {t(`support.topics.${subject.topic}.title`)}
        </Text>
        <Text color="onSurfaceVariant">{t(`support.topics.${subject.topic}.introduction`)}</Text>
      </Column>
      {restoredDraft && (
        <Banner
          tone="info"
          icon="create-outline"
          message={t(`support.topics.${subject.topic}.draft`)}
          action={{ label: t('support.discardDraft'), onPress: discardDraft }}
        />
      )}
      <ReportFields control={control} detailsText={detailsText} editable={!sendReport.isPending} />
    </Screen>
  );
}

export function SupportReportScreen({ route }: ScreenProps<'SupportReport'>): ReactElement {
  const { t } = useTranslation();
  const draftQuery = useReportDraft();
  const title = t(route.params.topic === 'general' ? 'support.helpTitle' : 'support.reportTitle');
  if (draftQuery.data === undefined) {
    return (
      <Screen title={title}>
        <QueryFallback queries={[draftQuery]} />
      </Screen>
    );
  }
  return (
    <ReportForm title={title} savedDraft={draftQuery.data} emptyDraft={createDraft(route.params)} />
  );
}
