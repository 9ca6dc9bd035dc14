import type { RouteProp } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Column } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { dataSources } from '../../domain/settings/dataSources';
import { useOpenLink } from '../../hooks/useOpenLink';
import type { SettingsParamList } from '../../navigation/settingsRoutes';

function TextSection({ title, body }: { title: string; body: string }): ReactElement {
  return (
    <Column gap="xs">
      <SectionTitle>{title}</SectionTitle>
      <Text color="onSurfaceVariant">{body}</Text>
    </Column>
  );
}

function DatasetLinks(): ReactElement[] {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return dataSources.map(({ publisher, datasets }) => (
    <Fragment key={publisher}>
      <TextSection {...t(`legal.dataSources.publishers.${publisher}`, { returnObjects: true })} />
      <ListGroup>
        {datasets.map(({ name, url }) => (
          <ListRow
            key={name}
            title={t(`legal.dataSources.datasets.${name}`)}
            trailingIcon="open-outline"
            onPress={() => openLink(url)}
          />
        ))}
      </ListGroup>
    </Fragment>
  ));
}

export function LegalScreen({
  route,
}: {
  route: RouteProp<SettingsParamList, 'Legal'>;
}): ReactElement {
  const { t } = useTranslation();
  const { document } = route.params;
  const sections: Record<string, { title: string; body: string }> = t(
    `legal.${document}.sections`,
    { returnObjects: true },
  );
  return (
    <Screen title={t(`legal.${document}.title`)}>
      <Banner tone="info" message={t(`legal.${document}.summary`)} />
      {document === 'dataSources' && <DatasetLinks />}
      {Object.entries(sections).map(([name, section]) => (
        <TextSection key={name} {...section} />
      ))}
    </Screen>
  );
}
