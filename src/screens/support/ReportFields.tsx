import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Column } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { SwitchRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { spacing } from '../../constants/theme';
import {
  DETAILS_FILE_NAME,
  getMessageLength,
  isReplyAddressAccepted,
  MAX_MESSAGE_LENGTH,
  type ReportInputs,
} from '../../domain/support/supportReport';

interface ReportFieldsProps {
  control: Control<ReportInputs>;
  detailsText: string;
  editable: boolean;
}

export function ReportFields({ control, detailsText, editable }: ReportFieldsProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value: attachesDetails, onChange: setAttachesDetails },
  } = useController({ control, name: 'attachesDetails' });

  const validateMessage = (message: string): string | true => {
    const length = getMessageLength(message);
    if (length === 0) return t('support.message.empty');
    return (
      length <= MAX_MESSAGE_LENGTH ||
      t('support.message.tooLong', { length, maxLength: MAX_MESSAGE_LENGTH })
    );
  };

  return (
    <>
      <TextField
        control={control}
        name="message"
        label={t('support.message.label')}
        rules={{ validate: validateMessage }}
        editable={editable}
        multiline
      />
      <Banner tone="warning" icon="shield-outline" message={t('support.warning')} />
      <TextField
        control={control}
        name="replyAddress"
        label={t('support.replyAddress.label')}
        hint={t('support.replyAddress.hint')}
        rules={{
          validate: (text) => isReplyAddressAccepted(text) || t('support.replyAddress.invalid'),
        }}
        editable={editable}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ListGroup>
        <SwitchRow
          title={t('support.details.toggle')}
          description={t('support.details.description')}
          value={attachesDetails}
          onChange={setAttachesDetails}
        />
        {attachesDetails && (
          <Column gap="xs" style={{ paddingVertical: spacing.md }}>
            <Text variant="captionStrong">{DETAILS_FILE_NAME}</Text>
            <Text variant="caption" color="onSurfaceVariant">
              {detailsText}
            </Text>
          </Column>
        )}
      </ListGroup>
    </>
  );
}
