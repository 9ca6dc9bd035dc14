import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { ListGroup } from '../../src/components/ListGroup';
import { ListRow } from '../../src/components/ListRow';
import { SectionTitle } from '../../src/components/SectionTitle';

export function DevSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <ListGroup>{children}</ListGroup>
    </>
  );
}

interface DevActionProps {
  title: string;
  description?: string;
  onRun: () => unknown;
}

/** A row that runs `onRun` and shows "Done" or the error in place of its description. */
export function DevAction({ title, description, onRun }: DevActionProps): ReactElement {
  const [status, setStatus] = useState<string | null>(null);
  const runAction = async (): Promise<void> => {
    setStatus('Running');
    try {
      await onRun();
      setStatus('Done');
    } catch (error) {
      setStatus(String(error));
    }
  };
  return (
    <ListRow
      title={title}
      description={status ?? description}
      trailingIcon="play"
      onPress={() => void runAction()}
    />
  );
}
